import { ApiError, OfflineError, requestSignInCode, signInWithCode } from '@focus/client';
import { Code, problemWith, TypedEmail } from '@focus/domain';
import { useState } from 'react';

import { useDevice, useDeviceState } from '../../data/app-context';
import { explainFailure } from '../../data/use-action';

interface Problem {
  field: 'email' | 'code' | 'none';
  message: string;
}

const UNAVAILABLE: Problem = { field: 'none', message: 'Sign-in unavailable, retry' };

export function useCodeSignIn() {
  const device = useDevice();
  const earlierEmail = useDeviceState((state) => state.account?.email);

  const [email, setEmail] = useState(earlierEmail ?? '');
  const [code, setCode] = useState('');
  const [codeSentTo, setCodeSentTo] = useState<string>();
  const [problem, setProblem] = useState<Problem>();
  const [isBusy, setIsBusy] = useState(false);

  async function attempt(
    field: Problem['field'],
    inputProblem: string | undefined,
    call: () => Promise<void>,
  ) {
    setProblem(inputProblem === undefined ? undefined : { field, message: inputProblem });
    if (inputProblem !== undefined || isBusy) return;

    setIsBusy(true);
    try {
      await call();
    } catch (error) {
      const isUnavailable =
        error instanceof OfflineError || (error instanceof ApiError && error.status >= 500);
      setProblem(isUnavailable ? UNAVAILABLE : { field, message: explainFailure(device, error) });
    }
    setIsBusy(false);
  }

  const sendCode = () =>
    attempt('email', problemWith(TypedEmail, email), async () => {
      await requestSignInCode(device, email);
      setCodeSentTo(email);
      setCode('');
    });

  const submitCode = (typed: string) =>
    attempt('code', problemWith(Code, typed), () => signInWithCode(device, { email, code: typed }));

  return {
    email,
    setEmail,
    code,
    setCode,
    isCodeSent: codeSentTo === email,
    problem,
    isBusy,
    sendCode,
    submitCode,
  };
}
