import type { ApproveRequest, PaymentDetail, Review } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { Freshness } from '../../../components/freshness';
import type { Read } from '../../../components/read';
import { Loaded } from '../../../components/states';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import type { RemotePhoto } from '../../../platform/photo-remote';
import type { ApiError } from '../../../services/http';
import { billingApi } from '../../../store/staff-billing-api';
import { tablesApi } from '../../../store/tables-api';
import { PaymentFlags } from '../billing/payment-flags';
import { useTransferPhoto } from '../billing/transfer-photo';
import { useStaffNavigation } from '../routes';
import { StatementEvidence } from '../statements/statement-evidence';
import { AdjustDialog } from './adjust-dialog';
import { ClaimCard } from './claim-card';
import { DecisionBar } from './decision-bar';
import { OutcomeCard } from './outcome-card';
import { RejectDialog } from './reject-dialog';
import { ReviewLayout } from './review-layout';
import { useDecision } from './use-decision';
import { useKeyLabel, useKeysOn } from './use-keys-setting';
import { useSeen } from './use-seen';

interface ReviewDeskProps {
  id: string;
  onDone: () => void;
}

interface DeskProps extends ReviewDeskProps {
  payment: PaymentDetail;
  review: Review;
  read: Read<unknown>;
  photo: RemotePhoto;
  /** False while the figures are those loaded ahead, which the last decision may have changed. */
  current: boolean;
}

function Desk({ id, onDone, payment, review, read, photo, current }: DeskProps): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const keys = useKeysOn();
  const withKey = useKeyLabel();
  const decision = useDecision(id, onDone);
  const [activate, setActivate] = useState(false);
  const [dialog, setDialog] = useState<'reject' | 'adjust'>();
  const [failure, setFailure] = useState<string>();

  const { status } = payment;
  const elsewhere = status !== 'pending' && !decision.busy;
  const verdict = status === 'rejected' ? 'rejected' : 'approved';
  const byWhom = review.reviewerName
    ? t(`review.already.${verdict}`, { name: review.reviewerName })
    : t('review.notWaiting');
  const overtaken = decision.overtaken ?? (elsewhere ? byWhom : undefined);

  const bank = tablesApi.endpoints.evidence.useQueryState(id);
  const complete = (photo.uri || photo.failed) && (bank.data || bank.error);
  const seen = useSeen(complete ? JSON.stringify([review, bank.data]) : undefined);
  const open = seen && (current || Boolean(read.error)) && !overtaken;
  const byKey = keys && open && !decision.busy && !photo.failed;

  const approve = (request: ApproveRequest): Promise<void> =>
    decision.approve({ ...request, activateService: activate });
  const approveAsClaimed = (): void => {
    setFailure(undefined);
    approve({}).catch(({ message }: ApiError) => setFailure(message));
  };
  useShortcuts({
    a: byKey && approveAsClaimed,
    r: byKey && (() => setDialog('reject')),
    d: byKey && (() => setDialog('adjust')),
    s: byKey && review.serviceStatus !== 'active' && (() => setActivate(!activate)),
  });

  const closeDialog = (): void => setDialog(undefined);
  const actions = (
    <DecisionBar
      {...{ overtaken, failure }}
      disabled={!open}
      busy={decision.busy}
      onApprove={approveAsClaimed}
      onReject={() => setDialog('reject')}
      onNext={onDone}
    />
  );
  const claim = (
    <>
      <Freshness read={read} />
      <ClaimCard {...{ payment, review }} />
      <PaymentFlags flags={review.flags} />
      <StatementEvidence activateService={activate} payment={payment} onApproved={onDone} />
    </>
  );
  const outcome = (
    <>
      {!overtaken && (
        <OutcomeCard {...{ review, activate }} unit={payment} onActivate={setActivate} />
      )}
      <ButtonRow
        buttons={[
          !overtaken && {
            label: withKey(t('adjust.open'), 'D'),
            variant: 'plain',
            compact: true,
            disabled: !open || decision.busy,
            onPress: () => setDialog('adjust'),
          },
          {
            label: t('review.openCustomer'),
            variant: 'plain',
            compact: true,
            onPress: () => navigation.push('Customer', { id: payment.customerId }),
          },
        ]}
      />
    </>
  );
  return (
    <>
      <ReviewLayout {...{ photo, claim, outcome, actions }} />
      {dialog === 'reject' && <RejectDialog reject={decision.reject} onClose={closeDialog} />}
      {dialog === 'adjust' && <AdjustDialog {...{ payment, approve }} onClose={closeDialog} />}
    </>
  );
}

/** One transfer and the means to decide it. Key it by the transfer, so that nothing carries over. */
export function ReviewDesk(props: ReviewDeskProps): ReactNode {
  const read = useRead(billingApi.endpoints.staffPayment, props.id, { pollMs: POLL_MS });
  const photo = useTransferPhoto(props.id);
  const [openedAt] = useState(Date.now);
  const current = read.fresh && (read.updatedAt ?? 0) >= openedAt;
  return (
    <Loaded read={read}>
      {payment =>
        payment.review && (
          <Desk {...props} {...{ payment, read, photo, current }} review={payment.review} />
        )
      }
    </Loaded>
  );
}
