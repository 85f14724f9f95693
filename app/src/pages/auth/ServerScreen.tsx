import { Problem } from '@keyround/core/problems/problem';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import type { Connect } from '../../api/api';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useDevice } from '../../domain/device';
import { currentLanguage } from '../../i18n/i18n';
import { useTexts } from '../../i18n/useTexts';
import { chose } from '../../redux/deviceState';
import { Cover } from './Cover';
import { serverAddress } from './serverAddress';

const schema = z.object({ serverUrl: serverAddress });

/** A phone that was built without a server's address asks for it once. */
export function ServerScreen({ connect }: { connect: Connect }) {
  const t = useTexts('auth');
  const { clock } = useDevice();
  const dispatch = useDispatch();
  const form = useSubmitForm({
    schema,
    defaults: {},
    async onSubmit({ serverUrl }) {
      const api = connect({ serverUrl, clock, language: currentLanguage });
      const answer = await api.call('describeServer', {}).catch(() => null);
      if (answer?.product !== 'Keyround') throw new Problem('not_a_server');
      dispatch(chose({ serverUrl }));
    },
  });
  return (
    <Cover title={t('server.title')} prompt={t('server.prompt')}>
      <FormCard>
        <TextField
          form={form}
          name="serverUrl"
          kind="code"
          inputMode="url"
          icon={Global}
          label={t('server')}
          placeholder="keyround.example.com"
        />
        <SubmitButton form={form} label={t('server.connect')} icon={ArrowRight} />
      </FormCard>
    </Cover>
  );
}
