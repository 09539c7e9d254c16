import {
  ApiError,
  OfflineError,
  requestSignInCode,
  signInWithCode,
  signInWithPasskey,
  type Authenticator,
  type SignInChoice,
} from '@focus/client';
import {
  addMs,
  Code,
  CODE_LIFETIME_MS,
  OTHER_PERSON,
  problemWith,
  TypedEmail,
  type Instant,
} from '@focus/domain';
import { useState } from 'react';

import { useDevice, useDeviceState } from '../../data/app-context';
import { explainFailure } from '../../data/use-action';

type Step = 'email' | 'code' | 'passkey';

export function useSignIn() {
  const device = useDevice();
  const earlierEmail = useDeviceState((state) => state.account?.email);

  const [email, setEmail] = useState(earlierEmail ?? '');
  const [code, setCode] = useState('');
  const [sentCode, setSentCode] = useState<{ email: string; expiresAt: Instant }>();
  const [problems, setProblems] = useState<Partial<Record<Step | 'server', string>>>({});
  const [busyStep, setBusyStep] = useState<Step>();
  const [heldSignIn, setHeldSignIn] = useState<{ discardAndGoOn: () => Promise<void> }>();

  async function attempt(step: Step, call: (choice: SignInChoice) => Promise<void>, choice = {}) {
    if (busyStep) return;
    setProblems({});
    setHeldSignIn(undefined);
    setBusyStep(step);

    try {
      await call(choice);
    } catch (error) {
      if (error instanceof ApiError && error.code === OTHER_PERSON) {
        setHeldSignIn({ discardAndGoOn: () => attempt(step, call, { mayDiscardUnsent: true }) });
      } else if (isUnavailable(error)) {
        setProblems({ server: 'Sign-in unavailable, retry' });
      } else {
        setProblems({ [step]: explainFailure(device, error) });
      }
    }
    setBusyStep(undefined);
  }

  async function sendCode() {
    const problem = problemWith(TypedEmail, email);
    if (problem) return setProblems({ email: problem });

    await attempt('email', async () => {
      await requestSignInCode(device, email);
      setSentCode({ email, expiresAt: addMs(device.now(), CODE_LIFETIME_MS) });
      setCode('');
    });
  }

  async function submitCode(typed: string) {
    const problem = problemWith(Code, typed);
    if (problem) return setProblems({ code: problem });

    await attempt('code', (choice) => signInWithCode(device, { email, code: typed }, choice));
  }

  return {
    email,
    setEmail,
    code,
    setCode,
    /** Undefined until a code has been sent to the address as it is typed now. */
    codeExpiresAt: sentCode?.email === email ? sentCode.expiresAt : undefined,
    problems,
    busyStep,
    sendCode,
    submitCode,
    submitPasskey: (authenticator: Authenticator) =>
      attempt('passkey', (choice) => signInWithPasskey(device, authenticator, choice)),
    /** A sign-in that would discard another person's unsent work, and waits for an answer. */
    heldSignIn,
    dropHeldSignIn: () => setHeldSignIn(undefined),
  };
}

function isUnavailable(error: unknown): boolean {
  return error instanceof OfflineError || (error instanceof ApiError && error.status >= 500);
}
