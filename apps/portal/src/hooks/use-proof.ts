import type { ProofReading } from '@portal/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { appendPhoto } from '../platform/photo';
import type { Photo } from '../platform/photo/types';
import type { ApiError } from '../services/http';
import { proofsApi } from '../store/proofs-api';

export interface ProofOptions {
  photo: Photo | null;
  /** Staff name the customer, whose branch gives the currency and the day. */
  customerId?: string;
  /** What an earlier visit learnt of this photo, so that the work is not done again. */
  known?: { proofId?: string; read: boolean };
  onHeld?: (proofId: string) => void;
  /** Called once for each photo, unless the reading fails or the photo is replaced first. */
  onRead: (reading: ProofReading) => void;
}

export interface ProofHandle {
  status: 'idle' | 'uploading' | 'reading' | 'failed';
  /** The share of the photo that has been sent, while it is uploading. */
  progress: number | undefined;
  /**
   * Adds the photo to a new form and sends that. It waits for an upload that is under way, but never
   * for the reader. Throws an `ApiError` for the `photo` field if the device has lost the photo.
   */
  sendWith: <Result extends { error?: ApiError | object }>(
    makeForm: () => FormData,
    send: (form: FormData) => Promise<Result>,
  ) => Promise<Result>;
}

/** Uploads a photo as soon as it is attached, and has the server read it. */
export function useProof(options: ProofOptions): ProofHandle {
  const { t } = useTranslation('pay');
  const [upload] = proofsApi.useUploadProofMutation();
  const [read] = proofsApi.useReadProofMutation();
  const [state, setState] = useState<{ status: ProofHandle['status']; progress?: number }>();
  const held = useRef<Promise<string | undefined>>(undefined);
  const latest = useRef(options);
  latest.current = options;

  const photoId = options.photo?.id;
  useEffect(() => {
    const { photo, known, customerId } = latest.current;
    let wanted = true;
    const show: typeof setState = next => void (wanted && setState(next));

    async function hold(attached: Photo): Promise<string | undefined> {
      const form = new FormData();
      if (!(await appendPhoto(form, attached))) return undefined;
      const onProgress = (progress: number): void => show({ status: 'uploading', progress });
      onProgress(0);
      const { data } = await upload({ form, onProgress });
      if (data && wanted) latest.current.onHeld?.(data.proofId);
      return data?.proofId;
    }

    async function readHeld(proofId: string | undefined): Promise<void> {
      if (!proofId || !wanted) return show({ status: 'failed' });
      show({ status: 'reading' });
      const form = new FormData();
      form.append('proofId', proofId);
      if (customerId) form.append('customerId', customerId);
      const { data } = await read(form);
      show({ status: data ? 'idle' : 'failed' });
      if (data && wanted) latest.current.onRead(data);
    }

    show(undefined);
    const needsUpload = photo && !known?.proofId && !known?.read;
    held.current = needsUpload ? hold(photo) : Promise.resolve(known?.proofId);
    if (photo && !known?.read) void held.current.then(readHeld);
    return () => {
      wanted = false;
    };
  }, [photoId, upload, read]);

  const sendWith: ProofHandle['sendWith'] = async (makeForm, send) => {
    const { photo } = options;
    const proofId = await held.current;
    if (proofId) {
      const form = makeForm();
      form.append('proofId', proofId);
      const result = await send(form);
      if ((result.error as ApiError | undefined)?.code !== 'proof_gone') return result;
    }
    const form = makeForm();
    if (!photo || (await appendPhoto(form, photo))) return send(form);
    const message = t('photo.gone');
    throw {
      status: 422,
      code: 'photo_gone',
      message,
      fields: { photo: message },
    } satisfies ApiError;
  };

  return { status: state?.status ?? 'idle', progress: state?.progress, sendWith };
}
