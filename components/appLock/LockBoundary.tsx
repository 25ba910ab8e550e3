import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLockContext } from '@/context/AppLockContext';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` with the lock screen while the app is locked, and keeps them mounted.
 * A `Modal` is drawn above the root view, so each one needs its own boundary.
 */
export function LockBoundary({ children }: { children: ReactNode }): ReactNode {
  const lock = use(AppLockContext);
  return (
    <View style={styles.container}>
      {/* Never flattened, so that a change of `aria-hidden` moves no native view. */}
      <View collapsable={false} aria-hidden={lock !== null} style={styles.container}>
        {children}
      </View>
      {lock && <LockScreen {...lock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
