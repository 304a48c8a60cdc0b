import type { Home, ProofField, ProofVerdict } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useTransferDraft } from '../../../hooks/use-transfer-draft';
import { useFormat } from '../../../i18n/format';
import { readingWords } from '../../../i18n/reading-words';
import { PROOF_FIELDS, type TransferDraft } from '../../../store/transfer-draft';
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

type FieldProps = NoteProps & { name: ProofField };

const bare = (text: string): string => text.replace(/\s/g, '').toUpperCase();

/** How a field stands against the photo. Null while nothing has been read, or it is the customer's own. */
function standing(
  draft: TransferDraft | null,
  { name, home, form }: FieldProps,
): ProofVerdict | null {
  const texts = draft ? readTexts(draft, home) : {};
  if (!draft || Object.keys(texts).length === 0) return null;
  const read = texts[name];
  if (read === undefined) return (draft.typed ?? PROOF_FIELDS).includes(name) ? null : 'unread';
  const same =
    name === 'amount'
      ? typedAmount(form.entries, home) === draft.reading?.amount
      : bare(form.entries[name]) === bare(read);
  return same ? 'agrees' : 'differs';
}

/** Under a field: that its value is the photo's, or that the reader was unsure of it. */
export function ReadingMark(props: FieldProps): ReactNode {
  const { t } = useTranslation('proof');
  const verdict = standing(useTransferDraft().saved, props);
  if (verdict === null || verdict === 'differs') return null;
  const read = verdict === 'agrees';
  const tone = read ? 'good' : 'warning';
  return (
    <Row gap={4}>
      <Icon name={read ? 'check-circle' : 'alert-circle'} size={14} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.mark}>
        {t(read ? 'reading.read' : 'reading.unread')}
      </Text>
    </Row>
  );
}

/** Offers what the photo shows, where the customer typed something else. */
export function ReadingOffer(props: FieldProps): ReactNode {
  const { name, home, form } = props;
  const { t } = useTranslation('proof');
  const format = useFormat();
  const { saved } = useTransferDraft();
  if (!saved?.reading || standing(saved, props) !== 'differs') return null;
  const take = (): void => form.field(name).onChange(readTexts(saved, home)[name] ?? '');
  return (
    <Banner
      icon="image"
      message={t('reading.differs', { value: readingWords(saved.reading, home, format)[name] })}
      onPress={form.submitting ? undefined : take}
    />
  );
}

const styles = StyleSheet.create({ mark: { flexShrink: 1 } });
