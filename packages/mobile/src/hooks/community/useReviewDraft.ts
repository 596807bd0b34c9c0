// The state of a review that is being written, and its submission.
// The functions read the current values, so they stay valid across a sign-in.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  commentSchema,
  MAX_REVIEW_PHOTOS,
  RATINGS,
  type Review,
} from '@wayover/shared';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import { translate } from '../../i18n';
import type { PhotoSource } from '../../ports/photos';
import {
  reviewQueueKind,
  type QueuedReview,
  type ReviewContent,
} from '../../services/reviews';
import type { SubmitOutcome } from '../../services/queue/types';
import { useQueueSubmission } from '../useQueueSubmission';
import { useRulesConsent, type RulesConsent } from './useRulesConsent';

const EMPTY_CONTENT: ReviewContent = {
  rating: null,
  comment: '',
  photoFileNames: [],
};

const contentSchema = z.object({
  rating: z.literal(RATINGS).nullable(),
  comment: commentSchema,
  photoFileNames: z.array(z.string()),
});

export interface ReviewDraft {
  control: Control<ReviewContent>;
  rules: RulesConsent;
  hasContent: boolean;
  isPickingPhotos: boolean;
  isSending: boolean;
  getContent(): ReviewContent;
  addPhotos(source: PhotoSource): Promise<void>;
  removePhoto(fileName: string): void;
  /** Shows field errors and asks for the rules. Resolves with true if the draft can be sent. */
  validateDraft(): Promise<boolean>;
  /** Stores the review for sending in the background. Does nothing if the draft is empty. */
  enqueueReview(): Promise<void>;
  /** Sends the review and awaits the first attempt. A refusal keeps the draft. */
  submitReview(): Promise<SubmitOutcome<{ review: Review }>>;
}

function hasCommentOrPhotos(content: ReviewContent): boolean {
  return content.comment.trim() !== '' || content.photoFileNames.length > 0;
}

function hasAnyContent(content: ReviewContent): boolean {
  return content.rating !== null || hasCommentOrPhotos(content);
}

export function useReviewDraft(
  crossingId: string,
  initialContent = EMPTY_CONTENT
): ReviewDraft {
  const { ports, queue } = useServices();
  const { submitItem } = useQueueSubmission(reviewQueueKind);
  const rules = useRulesConsent();
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const {
    control,
    getValues,
    setValue,
    setError,
    clearErrors,
    trigger,
    reset,
  } = useForm<ReviewContent>({
    defaultValues: initialContent,
    mode: 'onChange',
    resolver: zodResolver(contentSchema),
  });
  const hasContent = useWatch({ control, compute: hasAnyContent });

  const lastPickRef = useRef<Promise<void>>(undefined);

  async function pickPhotos(source: PhotoSource): Promise<void> {
    clearErrors('photoFileNames');
    setIsPickingPhotos(true);
    const freeCount = MAX_REVIEW_PHOTOS - getValues('photoFileNames').length;
    const result = await ports.photos.pickPhotos(freeCount, source);
    setIsPickingPhotos(false);

    if (result.status === 'picked') {
      setValue('photoFileNames', [
        ...getValues('photoFileNames'),
        ...result.fileNames,
      ]);
    } else if (result.status !== 'cancelled') {
      setError('photoFileNames', {
        message: translate(`community.form.photoProblems.${result.status}`),
      });
    }
  }

  function removePhoto(fileName: string): void {
    setValue(
      'photoFileNames',
      getValues('photoFileNames').filter(other => other !== fileName)
    );
    ports.photos.deletePhoto(fileName).catch(logError);
  }

  function buildPayload(): QueuedReview {
    const content = getValues();
    return {
      ...content,
      id: ports.ids.createUuid(),
      crossingId,
      acceptsRules: hasCommentOrPhotos(content),
    };
  }

  return {
    control,
    rules,
    hasContent,
    isPickingPhotos,
    isSending,
    getContent: getValues,
    removePhoto,

    addPhotos(source) {
      lastPickRef.current = pickPhotos(source);
      return lastPickRef.current;
    },

    async validateDraft() {
      // Photos are still being resized for a moment after the picker closes.
      await lastPickRef.current;
      if (!(await trigger(undefined, { shouldFocus: true }))) return false;
      return !hasCommentOrPhotos(getValues()) || rules.requestConsent();
    },

    async enqueueReview() {
      if (!hasAnyContent(getValues())) return;
      await queue.enqueue(reviewQueueKind, buildPayload());
      reset(EMPTY_CONTENT);
    },

    async submitReview() {
      setIsSending(true);
      const outcome = await submitItem(buildPayload());
      if (outcome.status !== 'refused') reset(EMPTY_CONTENT);
      setIsSending(false);
      return outcome;
    },
  };
}
