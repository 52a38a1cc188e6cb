import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { copyPacketAtom } from '@/atoms/planActions';
import { CapsuleButton } from '@/components/buttons/CapsuleButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { TitleBar } from '@/components/headers/TitleBar';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Page } from '@/components/layout/Page';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { usePlanView } from '@/hooks/usePlanView';
import { formatPacket } from '@/lib/format/formatPacket';

import { PacketLine } from './PacketLine';

type PacketScreenProps = { planId: string; onClose: () => void };

export const PacketScreen = ({ planId, onClose }: PacketScreenProps): ReactElement | null => {
  const { getCurrentTime } = useDeviceServices();
  const view = usePlanView(planId);

  const formatter = useAtomValue(formatterAtom);
  const copyPacket = useSetAtom(copyPacketAtom);

  if (!view) return null;

  const lines = formatPacket(view, formatter, getCurrentTime()).split('\n');

  return (
    <Page>
      <View className="z-10 w-full max-w-form self-center pb-1">
        <TitleBar
          title="Parcel packet"
          subtitle={view.plan.title}
          leading={<RoundButton icon="back" label="Back to plan" onPress={onClose} />}
        />
      </View>
      <FormScrollView>
        <View
          role="article"
          aria-label="Packet text"
          tabIndex={0}
          className="gap-1.5 rounded-xl bg-surface p-4"
        >
          {lines.map((line, index) => (
            <PacketLine key={index} line={line} />
          ))}
        </View>
      </FormScrollView>
      <FloatingBar>
        <CapsuleButton label="Copy" icon="copy" onPress={() => void copyPacket(planId)} />
      </FloatingBar>
    </Page>
  );
};
