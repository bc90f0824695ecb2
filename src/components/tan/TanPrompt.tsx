import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { LIGHT_COLOURS } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { parseTan } from '../../services/logins/credentials';
import type { BankPrompt } from '../../types/bankPrompt';
import { IconTile } from '../common/IconTile';
import { FormTextField } from '../forms/FormTextField';
import { ChallengeDetails } from './ChallengeDetails';
import { FlickerCode } from './FlickerCode';
import { PromptActions } from './PromptActions';
import { PromptHeader } from './PromptHeader';
import { useDelayedFocus } from './useDelayedFocus';

function hasOpticalCode({ challenge }: BankPrompt<'tan'>): boolean {
  return challenge.imageUri !== null || challenge.flickerCode !== null;
}

export function TanPrompt({ prompt }: { prompt: BankPrompt<'tan'> }): ReactElement {
  const { t } = useTranslation('logins');
  const { bankName, challenge, summaryRows } = prompt;
  const { imageUri, flickerCode } = challenge;
  return (
    <>
      <PromptHeader
        picture={!hasOpticalCode(prompt) && <IconTile icon="shield-check" size={56} />}
        title={t('prompt.tanTitle')}
        caption={bankName}
      />
      {flickerCode !== null && <FlickerCode code={flickerCode} />}
      {imageUri !== null && (
        <View style={styles.imageFrame}>
          <Image
            accessible
            accessibilityIgnoresInvertColors
            aria-label={t('prompt.image')}
            source={{ uri: imageUri }}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
      )}
      <ChallengeDetails bankName={bankName} challenge={challenge} summaryRows={summaryRows} />
    </>
  );
}

export function TanInput({ prompt }: { prompt: BankPrompt<'tan'> }): ReactElement {
  const { t } = useTranslation('logins');
  const { buildParsed } = useFieldSchemas();
  const form = useSchemaForm({ tan: '' }, () => z.object({ tan: buildParsed(parseTan) }));
  const submitForm = form.handleSubmit(({ tan }) => prompt.submit(tan));
  // The keyboard would cover the code before it is scanned.
  useDelayedFocus(form.setFocus, hasOpticalCode(prompt) ? null : 'tan');
  return (
    <>
      <FormTextField
        form={form}
        name="tan"
        label={t('prompt.tan')}
        isMonospaced
        autoCapitalize="none"
        autoComplete="one-time-code"
        autoCorrect={false}
        keyboardType={prompt.challenge.isNumericTan ? 'number-pad' : 'default'}
        onSubmitEditing={() => submitForm()}
      />
      <PromptActions
        submitLabel={t('prompt.tanSubmit')}
        onSubmit={submitForm}
        onCancel={prompt.cancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A scanner needs a light margin around the code in both themes.
  imageFrame: {
    alignSelf: 'center',
    padding: 12,
    borderRadius: RADIUS.field,
    backgroundColor: LIGHT_COLOURS.surface,
  },
  image: { width: 200, height: 200 },
});
