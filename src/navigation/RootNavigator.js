import { NavigationContainer } from '@react-navigation/native';
import { useSession } from '../hooks/useApp.js';
import { UserContext } from '../hooks/useUser.js';
import { navigationTheme } from '../styles/themes.js';
import { SignedInStack, SignedOutStack } from './RootStack.js';
import { useInviteLinks } from './useInviteLinks.js';

export function RootNavigator() {
  const isStarting = useSession((session) => session.status === 'starting');
  const user = useSession((session) => session.user);
  useInviteLinks();

  if (isStarting) return null;
  return (
    <NavigationContainer key={user?.userId} theme={navigationTheme}>
      {user ? (
        <UserContext value={user}>
          <SignedInStack />
        </UserContext>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
