import { useFormikContext } from 'formik';
import { useState } from 'react';
import { companySchema } from '../../../../backend/domain/accountSchemas';
import { Button, Notice, Row } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { useApi } from '../../../store';
import { getErrorMessage } from '../../../utils/errors';
import BrandPreview from './BrandPreview';

const getUploadMessage = error =>
  error.code === 'permission'
    ? 'Yardmark can’t open your photos. Allow photo access in your phone’s settings.'
    : (error.errors?.[0]?.message ?? getErrorMessage(error));

/** Previews the form's branding, with buttons that change its `logoUrl`. */
const LogoField = ({ onUploadingChange }) => {
  const api = useApi();
  const { files } = usePlatform();
  const { values, initialValues, setFieldValue } = useFormikContext();
  const [uploadError, setUploadError] = useState(null);
  const isColorValid = companySchema.fields.brandColor.isValidSync(
    values.brandColor,
    { strict: true },
  );

  const chooseLogo = async () => {
    setUploadError(null);
    try {
      const file = await files.pickImage();
      if (file) {
        onUploadingChange(true);
        const { url } = await api.uploadMedia(file);
        setFieldValue('logoUrl', url);
      }
    } catch (error) {
      setUploadError(error);
    } finally {
      onUploadingChange(false);
    }
  };

  return (
    <>
      <BrandPreview
        company={{
          ...values,
          brandColor: isColorValid
            ? values.brandColor
            : initialValues.brandColor,
        }}
      />
      <Row isWrapping>
        <Button
          isWide
          needsConnection
          label={values.logoUrl ? 'Change logo' : 'Upload logo'}
          icon="image-outline"
          variant="surface"
          size="small"
          onPress={chooseLogo}
        />
        {Boolean(values.logoUrl) && (
          <Button
            isWide
            label="Remove logo"
            icon="close"
            variant="surface"
            size="small"
            onPress={() => setFieldValue('logoUrl', null)}
          />
        )}
      </Row>
      {uploadError && (
        <Notice variant="error" message={getUploadMessage(uploadError)} />
      )}
    </>
  );
};

export default LogoField;
