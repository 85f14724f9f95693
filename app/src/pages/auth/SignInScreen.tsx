import { useState } from 'react';
import { useDeviceState } from '../../redux/store';
import { CodeStep } from './CodeStep';
import { PasswordStep } from './PasswordStep';

export function SignInScreen() {
  const lastEmail = useDeviceState((state) => state.ended?.email);
  const [step, setStep] = useState({ email: lastEmail ?? '', isMailed: false });
  return step.isMailed ? (
    <CodeStep email={step.email} onBack={() => setStep({ ...step, isMailed: false })} />
  ) : (
    <PasswordStep email={step.email} onMailed={(email) => setStep({ email, isMailed: true })} />
  );
}
