// The rating, comment and photo fields of a review draft.

import { MAX_COMMENT_LENGTH } from '@wayover/shared';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError, SectionHeading, TextField } from '../../../components';
import { PhotoInput } from '../../../components/community/PhotoInput';
import { RatingInput } from '../../../components/community/RatingInput';
import { usePorts } from '../../../context/ServicesContext';
import type { ReviewDraft } from '../../../hooks/community/useReviewDraft';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';
import { RulesSheet } from './RulesSheet';

interface ReviewFieldsProps {
  draft: ReviewDraft;
  /** True where the review is the whole form, not an optional part of a report. */
  isStandalone?: boolean;
}

export function ReviewFields({
  draft,
  isStandalone = false,
}: ReviewFieldsProps): ReactElement {
  const ports = usePorts();
  const { control, rules } = draft;

  return (
    <View style={styles.fields}>
      <View>
        {isStandalone ? (
          <SectionHeading title={translate('community.form.queueHeading')} />
        ) : (
          <SectionHeading
            title={translate('community.form.heading')}
            note={translate('common.optional')}
          />
        )}
        <Controller
          control={control}
          name="rating"
          render={({ field }) => (
            <RatingInput value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
      <Controller
        control={control}
        name="comment"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('community.form.comment')}
            isLabelHidden
            placeholder={translate('community.form.commentPlaceholder')}
            multiline
            characterLimit={MAX_COMMENT_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            style={isStandalone && styles.tallInput}
          />
        )}
      />
      <Controller
        control={control}
        name="photoFileNames"
        render={({ field, fieldState }) => (
          <>
            <PhotoInput
              photos={field.value.map(fileName => ({
                fileName,
                uri: ports.photos.getPhotoUri(fileName),
              }))}
              isPicking={draft.isPickingPhotos}
              onAdd={draft.addPhotos}
              onRemove={draft.removePhoto}
            />
            <FieldError message={fieldState.error?.message} />
          </>
        )}
      />
      {rules.isAsking && <RulesSheet onAnswer={rules.answerRequest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  tallInput: { minHeight: 140 },
});
