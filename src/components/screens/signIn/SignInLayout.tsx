import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/layout';

/** Put a field and its button first: on a small phone the keyboard covers the rest. */
export function SignInLayout({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen title={title} onBack={() => navigation.goBack()}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
