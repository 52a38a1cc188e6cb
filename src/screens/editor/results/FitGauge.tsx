import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/text/AppText';
import type { VoidState } from '@/domain/evaluation/types';
import type { Thresholds } from '@/domain/records/thresholds';
import { useAnimatedPercentage } from '@/hooks/useAnimatedPercentage';
import { useColorTokens } from '@/hooks/useColorTokens';
import { applyOpacity } from '@/lib/constants/colors';
import { getFitColor } from '@/lib/constants/statusStyles';
import { VOID_STATE_LABELS } from '@/lib/format/labels';

const MAX_GAUGE_PCT = 108;
const INACTIVE_OPACITY = 0.25;

// Distances, in points of fit, under which two labels would overlap.
const MIN_NUMBER_DISTANCE = 9;
const MIN_CAPTION_DISTANCE = 32;

type FitGaugeProps = { fitPct: number | null; voidState: VoidState | null; thresholds: Thresholds };

const getPosition = (fitPct: number): number => Math.min(fitPct / MAX_GAUGE_PCT, 1) * 100;

/** Decorative: the fit and its state are rendered above it as text. */
export const FitGauge = ({ fitPct, voidState, thresholds }: FitGaugeProps): ReactElement => {
  const tokens = useColorTokens();
  const markerStyle = useAnimatedPercentage('left', getPosition(fitPct ?? 0));

  const { voidThreshold, tightThreshold } = thresholds;
  const segments = [
    { state: 'voidRisk', length: voidThreshold },
    { state: 'good', length: tightThreshold - voidThreshold },
    { state: 'tight', length: 100 - tightThreshold },
    { state: 'overstuffed', length: MAX_GAUGE_PCT - 100 },
  ] as const;
  const labeledThresholds =
    tightThreshold - voidThreshold < MIN_NUMBER_DISTANCE
      ? [voidThreshold]
      : [voidThreshold, tightThreshold];

  return (
    <View aria-hidden className="gap-1">
      <View className="h-4 flex-row items-center">
        {segments.map(({ state, length }) => (
          <View key={state} style={{ flex: length }}>
            <View
              className="mx-px h-2 rounded-full"
              style={{
                backgroundColor: applyOpacity(
                  tokens[getFitColor(state)],
                  state === voidState ? 1 : INACTIVE_OPACITY,
                ),
              }}
            />
          </View>
        ))}
        {voidState && (
          <Animated.View style={[{ position: 'absolute' }, markerStyle]}>
            <View
              className="-ml-2 size-4 rounded-full border-4 bg-surface"
              style={{ borderColor: tokens[getFitColor(voidState)] }}
            />
          </Animated.View>
        )}
      </View>
      <View className="min-h-4">
        <AppText variant="chip" color="textSecondary" allowFontScaling={false}>
          {voidThreshold >= MIN_CAPTION_DISTANCE && VOID_STATE_LABELS.voidRisk}
        </AppText>
        {labeledThresholds.map((threshold) => (
          <View
            key={threshold}
            className="absolute -ml-4 w-8"
            style={{ left: `${getPosition(threshold)}%` }}
          >
            <AppText
              variant="chip"
              color="textSecondary"
              allowFontScaling={false}
              className="text-center"
            >
              {threshold}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};
