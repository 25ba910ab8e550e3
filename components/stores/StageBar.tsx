import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FIRST_STAGE, LAST_STAGE, STAGES } from '@domain/stages';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radii, sectionColors, spacing, tones } from '@/constants/theme';

const MARKER_SIZE = 28;

const MARKER_COLORS = {
  complete: colors.success,
  current: sectionColors.stores,
  upcoming: colors.border,
};
type StepStatus = keyof typeof MARKER_COLORS;

function getStepStatus(step: number, stage: number): StepStatus {
  if (step < stage || stage === LAST_STAGE) return 'complete';
  return step === stage ? 'current' : 'upcoming';
}

function StepMarker({ step, status }: { step: number; status: StepStatus }): ReactNode {
  const color = MARKER_COLORS[status];
  const colorStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(color) }));
  return (
    <Animated.View style={[styles.marker, colorStyle]}>
      {status === 'complete' ? (
        <Icon name="checkmark" size={18} color={colors.textOnAccent} />
      ) : (
        <AppText
          variant="badge"
          color={status === 'current' ? colors.textOnAccent : tones.gray.text}
          maxFontSizeMultiplier={1.4}
        >
          {step}
        </AppText>
      )}
    </Animated.View>
  );
}

function StepConnector({ isFilled }: { isFilled: boolean }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isFilled ? 1 : 0) }],
  }));
  return (
    <View style={styles.connector}>
      <Animated.View style={[styles.connectorFill, fillStyle]} />
    </View>
  );
}

export function StageBar({ stage }: { stage: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stores.stageProgress', { stage })}
      aria-valuemin={FIRST_STAGE}
      aria-valuemax={LAST_STAGE}
      aria-valuenow={stage}
      style={styles.bar}
    >
      {STAGES.map((step) => (
        <Fragment key={step}>
          {step > FIRST_STAGE && <StepConnector isFilled={step <= stage} />}
          <StepMarker step={step} status={getStepStatus(step, stage)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.tiny },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  connectorFill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.success },
});
