import type { Home, ProofField } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useTransferDraft } from '../../../hooks/use-transfer-draft';
import { useFormat } from '../../../i18n/format';
import { PROOF_FIELDS } from '../../../store/transfer-draft';
import { readTexts } from './draft-rules';
import { typedAmount } from './entries';
import type { TransferForm } from './use-transfer-form';

interface NoteProps {
  home: Home;
  form: TransferForm;
}

/** How the reading of the photo went, in one line. */
export function ReadingSummary({ home, form }: NoteProps): ReactNode {
  const { t } = useTranslation('proof');
  const { saved } = useTransferDraft();
  if (!saved?.reading && form.proof.status !== 'failed') return null;
  const count = saved ? Object.keys(readTexts(saved, home)).length : 0;
  const outcome = count === PROOF_FIELDS.length ? 'all' : count > 0 ? 'some' : 'none';
  // Someone who has typed it all needs no apology.
  if (outcome === 'none' && form.entries.bankReference) return null;
  return (
    <Text role="status" aria-live="polite" variant="detail" tone={count ? 'good' : 'quiet'}>
      {t(`reading.${outcome}`)}
    </Text>
  );
}

/** Under a field: that it was read, that it was not, or what the photo shows in place of what was typed. */
export function ReadingNote({ name, home, form }: NoteProps & { name: ProofField }): ReactNode {
  const { t } = useTranslation('proof');
  const format = useFormat();
  const { saved } = useTransferDraft();
  const texts = saved ? readTexts(saved, home) : {};
  if (!saved?.reading || Object.keys(texts).length === 0) return null;
  const { amount, transferDate, bankReference } = saved.reading;
  const { entries } = form;
  const read = texts[name];
  if (read === undefined) {
    return (saved.typed ?? PROOF_FIELDS).includes(name) ? null : (
      <Mark icon="alert-circle" tone="warning" text={t('reading.unread')} />
    );
  }
  const bare = (text: string): string => text.replace(/\s/g, '').toUpperCase();
  const same =
    name === 'amount' ? typedAmount(entries, home) === amount : bare(entries[name]) === bare(read);
  if (same) return <Mark icon="check-circle" tone="good" text={t('reading.read')} />;
  const value = {
    amount: amount && format.money(amount, home),
    transferDate: transferDate && format.day(transferDate, 'short'),
    bankReference,
  }[name];
  return (
    <Banner
      icon="image"
      message={t('reading.differs', { value })}
      onPress={form.submitting ? undefined : () => form.field(name).onChange(read)}
    />
  );
}

interface MarkProps {
  icon: 'check-circle' | 'alert-circle';
  tone: 'good' | 'warning';
  text: string;
}

function Mark({ icon, tone, text }: MarkProps): ReactNode {
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}
