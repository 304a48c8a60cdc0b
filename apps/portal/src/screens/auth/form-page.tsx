import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconDisc, type IconName } from '../../components/icon';
import { Column } from '../../components/layout';
import { Page } from '../../components/page';
import { Text } from '../../components/text';
import { useKeyboardOpen } from '../../platform/keyboard';
import { space } from '../../theme/theme';

interface FormPageProps {
  icon: IconName;
  title: string;
  intro: string;
  form: { error: string | undefined; submit: () => void; submitting: boolean };
  submitLabel: string;
  /** From `useLockout`. */
  secondsLeft?: number | null;
  /** Help under the card. */
  below?: ReactNode;
  children: ReactNode;
}

const clock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** One centred card with a form and its button: the sign-ins, set-up and the PIN pages. */
export function FormPage(props: FormPageProps): ReactNode {
  const { icon, title, intro, form, submitLabel, secondsLeft, below, children } = props;
  const { t } = useTranslation('auth');
  // A phone's number pad has no Enter key, so the button moves to just above it.
  const typing = useKeyboardOpen();
  const submit = <Button label={submitLabel} busy={form.submitting} onPress={form.submit} />;
  return (
    <Page hideTitle title={title} footer={typing && submit}>
      {/* On the web this role makes a real form, which password managers look for. */}
      <Column role="form" aria-label={title} gap={space.l} style={styles.column}>
        <Column gap={space.s} style={styles.head}>
          <IconDisc name={icon} size={56} />
          <Text variant="title" level={1} align="center">
            {title}
          </Text>
          <Text tone="quiet" align="center">
            {intro}
          </Text>
        </Column>
        <Card gap={space.l}>
          {children}
          {secondsLeft === 0 ? (
            <Banner tone="good" icon="unlock" message={t('lock.over')} />
          ) : (
            <Banner tone="bad" icon={secondsLeft ? 'lock' : undefined} message={form.error} />
          )}
          {secondsLeft ? (
            // Outside the banner, or a screen reader would announce every second.
            <Text role="timer" variant="strong" tone="bad" align="center" style={styles.timer}>
              {t('lock.wait', { time: clock(secondsLeft) })}
            </Text>
          ) : null}
          {!typing && submit}
        </Card>
        {below}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  head: { alignItems: 'center', paddingTop: space.s },
  timer: { fontVariant: ['tabular-nums'] },
});
