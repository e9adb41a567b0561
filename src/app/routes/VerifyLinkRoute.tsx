import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { VerifyLinkScreen } from '@/components/screens/signIn/VerifyLinkScreen';

import type { RootStackParamList } from '../routeParams';

/** A second link changes `code` in place, so the screen is keyed by it. */
export function VerifyLinkRoute({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'VerifyLink'>): ReactElement {
  return <VerifyLinkScreen key={params.code} code={params.code} />;
}
