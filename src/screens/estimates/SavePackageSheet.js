import { convertToPackageLine } from '../../../backend/domain/packages';
import { lineItemTemplateSchema } from '../../../backend/domain/pricingSchemas';
import { ChipGroup, FieldFrame, FormSheet, TextField } from '../../components';
import useToast from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import { useActions } from '../../store';

/** Saves some of an estimate's lines as a `lineItemTemplate`. */
const SavePackageSheet = ({ items, ...sheetProps }) => {
  const { saveRecordOnline } = useActions();
  const { createId } = usePlatform();
  const showToast = useToast();

  const savePackage = async values => {
    await saveRecordOnline('lineItemTemplates', {
      id: values.id,
      name: values.name,
      label:
        values.items.find(line => line.measurementLabel)?.measurementLabel ??
        null,
      items: values.items.map(convertToPackageLine),
    });
    showToast('Package saved to your price list');
  };

  return (
    <FormSheet
      title="Save as a package"
      initialValues={{ id: createId(), name: '', items }}
      schema={lineItemTemplateSchema}
      submitLabel="Save package"
      needsConnection
      onSubmit={savePackage}
      {...sheetProps}
    >
      {({ values, errors, setFieldValue }) => (
        <>
          <TextField
            name="name"
            label="Package name"
            placeholder="Paver patio"
            autoFocus
          />
          <FieldFrame
            label="Items"
            error={errors.items}
            hint="Measured items are sized again for each new job."
          >
            <ChipGroup
              isMultiple
              label="Items"
              options={items.map(line => ({
                value: line.id,
                label: line.description,
              }))}
              value={values.items.map(line => line.id)}
              onChange={ids =>
                setFieldValue(
                  'items',
                  items.filter(line => ids.includes(line.id)),
                )
              }
            />
          </FieldFrame>
        </>
      )}
    </FormSheet>
  );
};

export default SavePackageSheet;
