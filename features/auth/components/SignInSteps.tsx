import { type ReactNode, useCallback, useState } from 'react';
import type { SignInAddress } from '@/api/auth/sign-in.api';
import type { Verification } from '@/contract/auth';
import { useAppServices } from '@/lib/app-services';
import { useAndroidBack } from '../hooks/useAndroidBack';
import type { ServerChoice } from '../sign-in-address';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WorkspaceStep } from './WorkspaceStep';

type Step = { name: 'email' } | { name: 'code' } | { name: 'workspace'; verification: Verification };

export interface SignInStepsProps {
  server: ServerChoice;
  initialEmail: string;
}

/** The steps share one route, which keeps the ticket out of the address bar and the browser's history. */
export function SignInSteps({ server, initialEmail }: SignInStepsProps): ReactNode {
  const { SignInFooter } = useAppServices();
  const [address, setAddress] = useState<SignInAddress>({ serverUrl: server.serverUrl, email: initialEmail });
  const [step, setStep] = useState<Step>({ name: 'email' });
  const restartSignIn = useCallback(() => setStep({ name: 'email' }), []);
  useAndroidBack(step.name === 'email' ? null : restartSignIn);

  function handleCodeSent(submittedAddress: SignInAddress): void {
    setAddress(submittedAddress);
    setStep({ name: 'code' });
  }

  switch (step.name) {
    case 'email':
      return (
        <>
          <EmailStep
            defaultAddress={address}
            hasServerField={server.isEditable}
            onCodeSent={handleCodeSent}
          />
          {SignInFooter && <SignInFooter serverUrl={address.serverUrl} />}
        </>
      );
    case 'code':
      return (
        <CodeStep
          address={address}
          onVerified={(verification) => setStep({ name: 'workspace', verification })}
          onRestart={restartSignIn}
        />
      );
    case 'workspace':
      return <WorkspaceStep address={address} verification={step.verification} onRestart={restartSignIn} />;
  }
}
