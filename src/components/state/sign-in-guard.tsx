import type { ReactNode } from 'react';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useIsSignedIn } from '@/hooks/use-current-user';

import { SignedOutState } from './signed-out-state';

interface SignInGuardProps {
  /** The header's title while nobody is signed in. */
  title: string;
  children: ReactNode;
}

/** For a screen that depends on who views it, because cached data outlives an expired session. */
export function SignInGuard({ title, children }: SignInGuardProps): ReactNode {
  if (useIsSignedIn()) {
    return children;
  }
  return (
    <Screen header={<Header title={title} />}>
      <SignedOutState />
    </Screen>
  );
}
