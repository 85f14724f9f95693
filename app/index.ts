import { launch } from './src/infrastructure/launch';
import { createPhoneDevice } from './src/infrastructure/phone/phoneDevice';

launch(createPhoneDevice());
