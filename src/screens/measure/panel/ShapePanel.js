import { measurementSchema } from '../../../../backend/domain/clientSchemas';
import { getGeometryKind } from '../../../../backend/domain/geometry';
import { getShapeNames } from '../../../../backend/domain/shapeNames';
import {
  Badge,
  Button,
  FormSheet,
  IconButton,
  TextField,
} from '../../../components';
import useConfirmation from '../../../hooks/useConfirmation';
import useDisclosure from '../../../hooks/useDisclosure';
import { useChildRecords } from '../../../store';
import { collectLinkedShapeIds, isDraft } from '../editor/lineLinks';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import LabelPicker from './LabelPicker';
import PanelFrame from './PanelFrame';
import Readout from './Readout';

const NAME_SCHEMA = measurementSchema.pick(['name']);

const ShapePanel = ({ shape, propertyId }) => {
  const dispatch = useEditorDispatch();
  const requestConfirmation = useConfirmation();
  const nameSheet = useDisclosure();
  const drafts = useChildRecords('proposals', { propertyId }).filter(isDraft);
  const shapes = useEditorState(state => state.shapes);
  const name = getShapeNames(shapes).get(shape.id);

  /** One tap settles a shape that needs review and opens the next. */
  const dispatchAndAdvance = action => {
    dispatch(action);
    if (shape.needsReview) {
      dispatch({ type: 'reviewNextShape' });
    }
  };

  const deleteShape = async () => {
    const isConfirmed =
      !collectLinkedShapeIds(drafts).has(shape.id) ||
      (await requestConfirmation({
        title: `Delete ${name}?`,
        message:
          'A draft estimate is priced from this shape, so its quantities may change.',
        confirmLabel: 'Delete',
      }));
    if (isConfirmed) {
      dispatchAndAdvance({ type: 'deleteShape' });
    }
  };

  const clearSelection = () => dispatch({ type: 'clearSelection' });

  const footer = shape.needsReview ? (
    <>
      <Button variant="tonal" label="Later" onPress={clearSelection} />
      <Button
        isWide
        icon="check"
        label="Looks right"
        onPress={() => dispatchAndAdvance({ type: 'updateShape', fields: {} })}
      />
    </>
  ) : (
    <Button isWide label="Done" onPress={clearSelection} />
  );

  return (
    <PanelFrame footer={footer}>
      <Readout
        title={name}
        actions={
          <>
            {shape.needsReview ? (
              <Badge label="Check" tone="warning" />
            ) : (
              <IconButton
                icon="pencil-outline"
                label="Rename shape"
                onPress={nameSheet.open}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              label="Delete shape"
              variant="danger"
              onPress={deleteShape}
            />
          </>
        }
      />
      <LabelPicker
        kind={getGeometryKind(shape.geometry)}
        value={shape.label}
        onChange={label =>
          dispatchAndAdvance({ type: 'updateShape', fields: { label } })
        }
      />
      <FormSheet
        isVisible={nameSheet.isOpen}
        onClose={nameSheet.close}
        title="Rename shape"
        initialValues={{ name: shape.name ?? '' }}
        schema={NAME_SCHEMA}
        onSubmit={fields => dispatch({ type: 'updateShape', fields })}
      >
        <TextField
          name="name"
          label="Name"
          placeholder="Back lawn"
          autoFocus
          returnKeyType="go"
        />
      </FormSheet>
    </PanelFrame>
  );
};

export default ShapePanel;
