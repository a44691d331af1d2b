import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { spacing } from '../../../constants/theme';
import Button from '../../Button';
import IconButton from '../../IconButton';
import ListRow from '../../ListRow';
import Row from '../../Row';
import Sheet from '../../sheets/Sheet';

const ReorderSheet = ({
  draft: { items, currency },
  isVisible,
  onReorder,
  onClose,
}) => {
  const renderLine = (line, index) => {
    const moves = [
      { icon: 'arrow-collapse-up', direction: 'to the top', toIndex: 0 },
      { icon: 'arrow-up', direction: 'up', toIndex: Math.max(index - 1, 0) },
      {
        icon: 'arrow-down',
        direction: 'down',
        toIndex: Math.min(index + 1, items.length - 1),
      },
    ];
    return (
      <ListRow
        key={line.id}
        title={line.description}
        subtitle={formatMoney(line.lineTotal, currency)}
        style={styles.row}
        trailing={
          <Row gap={0}>
            {moves.map(({ icon, direction, toIndex }) => (
              <IconButton
                key={icon}
                icon={icon}
                label={`Move ${line.description} ${direction}`}
                isDisabled={toIndex === index}
                onPress={() => onReorder(index, toIndex)}
              />
            ))}
          </Row>
        }
      />
    );
  };

  return (
    <Sheet
      title="Reorder items"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button isWide label="Done" onPress={onClose} />}
    >
      <View>{items.map(renderLine)}</View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});

export default ReorderSheet;
