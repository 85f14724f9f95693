import { launch } from '@keyround/app/src/infrastructure/launch';
import { createPhoneDevice } from '@keyround/app/src/infrastructure/phone/phoneDevice';
import { withStandIns } from '../device/withStandIns';

const { device, panel } = withStandIns(createPhoneDevice());
launch(device, panel);
