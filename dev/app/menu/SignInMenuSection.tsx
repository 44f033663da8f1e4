import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { CodeVerification } from '@glowstep/core/contract/auth';
import { Row } from '../../../client/src/components/rows/Row';
import { RowGroup } from '../../../client/src/components/rows/RowGroup';
import { ErrorText } from '../../../client/src/components/text/ErrorText';
import { useAdapters } from '../../../client/src/provider/AdaptersContext';
import { useRequestCode, useVerifyCode } from '../../../client/src/services/auth';
import { TEST_LOGINS } from '../../testLogins';

/** Newest first. */
async function fetchSentCodes(apiOrigin: string): Promise<CodeVerification[]> {
  return (await axios.get<CodeVerification[]>(`${apiOrigin}/dev/sign-in-codes`)).data;
}

/** Shows the latest sign-in code, and signs in to a test login through the real code flow. */
export function SignInMenuSection() {
  const { apiOrigin } = useAdapters();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const { data: sentCodes } = useQuery({
    queryKey: ['devSignInCodes'],
    queryFn: () => fetchSentCodes(apiOrigin),
    gcTime: 0,
  });
  const signIn = useMutation({
    async mutationFn(email: string) {
      await requestCode.mutateAsync({ email, language: 'en' });
      const [{ code }] = await fetchSentCodes(apiOrigin);
      await verifyCode.mutateAsync({ email, code });
    },
  });
  const latestCode = sentCodes?.at(0);

  return (
    <>
      <RowGroup title="Sign in">
        {latestCode && (
          <Row icon="mail" label={latestCode.code} detail={`Latest code, for ${latestCode.email}`} />
        )}
        {Object.values(TEST_LOGINS).map(({ email, description }) => (
          <Row
            key={email}
            label={email}
            detail={`Sign in as ${description}`}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </RowGroup>
      <ErrorText message={signIn.error?.message} />
    </>
  );
}
