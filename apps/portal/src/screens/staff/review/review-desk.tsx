import type { ApproveRequest, PaymentDetail, Review } from '@portal/contract';
import { createContext, memo, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { Freshness } from '../../../components/freshness';
import { Loaded } from '../../../components/states';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import type { Shortcuts } from '../../../platform/shortcuts/types';
import type { ApiError } from '../../../services/http';
import { PaymentFlags } from '../billing/payment-flags';
import { SplitDialog } from '../counter/split-dialog';
import { useStaffNavigation } from '../routes';
import { StatementEvidence } from '../statements/statement-evidence';
import { AdjustDialog } from './adjust-dialog';
import { ClaimCard } from './claim-card';
import { DecisionBar } from './decision-bar';
import { OutcomeCard } from './outcome-card';
import { ProofCheckCard } from './proof-check';
import { RejectDialog } from './reject-dialog';
import { ReviewLayout } from './review-layout';
import { useDecision } from './use-decision';
import { useKeyLabel, useKeysOn } from './use-keys-setting';
import { usePhotoFold } from './use-photo-fold';
import { type TransferFacts, useTransferFacts } from './use-transfer-facts';

/** Whether a desk is the one on screen. Only its keys follow this at once. */
export const InFront = createContext(false);

function DeskKeys({ shortcuts }: { shortcuts: Shortcuts }): ReactNode {
  useShortcuts(useContext(InFront) ? shortcuts : {});
  return null;
}

interface DeskProps extends TransferFacts {
  payment: PaymentDetail;
  review: Review;
  onDone: () => void;
  onReturn: () => void;
}

function Desk({ payment, review, read, photo, seen, onDone, onReturn }: DeskProps): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const keys = useKeysOn();
  const withKey = useKeyLabel();
  const decision = useDecision(payment, onDone, onReturn);
  const [activate, setActivate] = useState(false);
  const [dialog, setDialog] = useState<'reject' | 'adjust' | 'split'>();
  const [failure, setFailure] = useState<string>();
  const fold = usePhotoFold();

  const { status } = payment;
  const elsewhere = status !== 'pending' && !decision.busy;
  const verdict = status === 'rejected' ? 'rejected' : 'approved';
  const byWhom = review.reviewerName
    ? t(`review.already.${verdict}`, { name: review.reviewerName })
    : t('review.notWaiting');
  const overtaken = decision.overtaken ?? (elsewhere ? byWhom : undefined);

  const photoUnseen = fold.hidesPhoto && !photo.failed;
  const open = seen && !overtaken;
  const byKey = keys && open && !decision.busy && !photo.failed;

  const approve = (request: ApproveRequest): Promise<void> =>
    decision.approve({ ...request, activateService: activate });
  const approveAsClaimed = (): void => {
    setFailure(undefined);
    approve({}).catch(({ message }: ApiError) => setFailure(message));
  };
  const shortcuts = {
    a: byKey && (() => decision.approveByKey({ activateService: activate })),
    r: byKey && (() => setDialog('reject')),
    d: byKey && (() => setDialog('adjust')),
    s: byKey && review.serviceStatus !== 'active' && (() => setActivate(!activate)),
  };

  const closeDialog = (): void => setDialog(undefined);
  const actions = (
    <DecisionBar
      {...{ overtaken, failure }}
      disabled={!open}
      onShowPhoto={photoUnseen ? fold.showPhoto : undefined}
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
      <ProofCheckCard payment={payment} />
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
            disabled: !open || decision.busy || photoUnseen,
            onPress: () => setDialog('adjust'),
          },
          !overtaken && {
            label: t('split.title'),
            variant: 'plain',
            compact: true,
            disabled: !open || decision.busy || photoUnseen,
            onPress: () => setDialog('split'),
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
      <ReviewLayout {...{ photo, fold, claim, outcome, actions }} />
      <DeskKeys shortcuts={shortcuts} />
      {dialog === 'split' && <SplitDialog {...{ payment, approve }} onClose={closeDialog} />}
      {dialog === 'reject' && <RejectDialog reject={decision.reject} onClose={closeDialog} />}
      {dialog === 'adjust' && <AdjustDialog {...{ payment, approve }} onClose={closeDialog} />}
    </>
  );
}

interface ReviewDeskProps {
  id: string;
  /** False while the transfer waits behind the open one. */
  active: boolean;
  onDone: (id: string) => void;
  /** Opens the transfer again, after an approval was taken back. */
  onReturn: (id: string) => void;
}

/** One transfer and the means to decide it. Key it by the transfer, so that nothing carries over. */
export const ReviewDesk = memo(function ReviewDesk(props: ReviewDeskProps) {
  const { id, active, onDone, onReturn } = props;
  const facts = useTransferFacts(id, active);
  return (
    <Loaded read={facts.read}>
      {payment =>
        payment.review && (
          <Desk
            {...facts}
            payment={payment}
            review={payment.review}
            onDone={() => onDone(id)}
            onReturn={() => onReturn(id)}
          />
        )
      }
    </Loaded>
  );
});
