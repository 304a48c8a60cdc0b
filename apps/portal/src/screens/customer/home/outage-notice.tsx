import type { OutageNews } from '@portal/contract';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LazyPart } from '../../../components/crash-boundary';
import { Icon } from '../../../components/icon';
import { Column } from '../../../components/layout';
import { onDemand } from '../../../components/on-demand';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useOpenPart } from '../../../hooks/use-early-input';
import { useFormat } from '../../../i18n/format';
import { radius, size, space, useTheme } from '../../../theme/theme';
import type { OutageStage } from './standing';

const OutageDialog = onDemand(() => import('./outage-dialog'));

export interface OutageProps {
  outage: OutageNews;
  stage: OutageStage;
  phone: string | null;
  /** Times read on the branch's clock, as they do in the outage's notice. */
  utcOffsetMinutes: number;
}

/** An outage in a few lines, which opens the whole of it. `brief` leaves the message one line. */
export function OutageNotice({ brief, ...props }: OutageProps & { brief: boolean }): ReactNode {
  const { outage, stage } = props;
  const { t } = useTranslation('home');
  const format = useFormat();
  const [open, setOpen] = useOpenPart('outage');
  const tone = stage === 'planned' ? 'brand' : 'warning';
  const backgroundColor = useTheme().colours[`${tone}Tint`];
  const time = stage === 'planned' ? outage.startsAt : outage.expectedEnd;
  return (
    <>
      <Touchable
        testID="outage"
        onPress={() => setOpen(true)}
        style={[styles.notice, brief && styles.brief, { backgroundColor }]}
      >
        <Column grow gap={0}>
          <Text variant="label" tone={tone}>
            {time
              ? t(`outage.${stage}`, { time: format.dateTime(time, props.utcOffsetMinutes) })
              : t('outage.noEnd')}
          </Text>
          <Text variant="detail" tone={tone} numberOfLines={brief ? 1 : 2}>
            {outage.message}
          </Text>
        </Column>
        <Icon name="chevron-right" size={18} tone={tone} />
      </Touchable>
      {open && (
        <LazyPart>
          <OutageDialog {...props} onClose={() => setOpen(false)} />
        </LazyPart>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  brief: { paddingVertical: 2 },
});
