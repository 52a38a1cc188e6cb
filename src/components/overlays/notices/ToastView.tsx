import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FadeInView } from '@/components/layout/FadeInView';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FLOATING_SHADOW } from '@/lib/constants/colors';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';
import type { Toast } from '@/lib/types/Toast';

const TONE_STYLES = {
  success: { icon: 'success', durationMs: 2500 },
  warning: { icon: 'warning', durationMs: 6000 },
  neutral: { icon: 'delete', durationMs: 6000 },
} as const;

type ToastViewProps = { toast: Toast; onDismiss: (id: number) => void };

export const ToastView = ({ toast, onDismiss }: ToastViewProps): ReactElement => {
  const { id, message, tone, onUndo } = toast;
  const { icon, durationMs } = TONE_STYLES[tone];

  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(() => onDismiss(id), durationMs);

    return () => clearTimeout(timeout);
  }, [durationMs, id, onDismiss]);

  const handleUndo = (): void => {
    onDismiss(id);
    onUndo?.();
  };

  return (
    <View className="max-w-full" style={!onUndo && POINTER_EVENTS.none}>
      <FadeInView>
        <View
          role="status"
          className="min-h-touch flex-row items-center gap-2 rounded-[22px] bg-textPrimary pl-3.5"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon name={icon} size={20} color="textOnColor" />
          <AppText variant="label" color="textOnColor" className="shrink py-2.5 pr-4">
            {message}
          </AppText>
          {onUndo && (
            <Touchable className="min-h-touch justify-center pr-5" onPress={handleUndo}>
              <AppText variant="cardTitle" color="textOnColor" className="pl-1 underline">
                Undo
              </AppText>
            </Touchable>
          )}
        </View>
      </FadeInView>
    </View>
  );
};
