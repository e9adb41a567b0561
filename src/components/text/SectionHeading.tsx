import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="subheading" role="heading">
      {children}
    </AppText>
  );
}
