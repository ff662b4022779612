import { Screen, ScrollBody } from '../components/app/Screen.js';
import { CodeForm } from '../components/form/CodeForm.js';
import { useSession } from '../hooks/useApp.js';

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { signInWithCode, sendSignInCode } = useSession();
  return (
    <Screen title="Check your email">
      <ScrollBody>
        <CodeForm
          email={email}
          submitTitle="Sign in"
          onSubmit={(code) => signInWithCode(email, code)}
          onResend={() => sendSignInCode(email)}
        />
      </ScrollBody>
    </Screen>
  );
}
