import { Button, Modal, View } from 'react-native';

const DatePickerDialog = ({ children, onConfirm, onDismiss }) => (
  <Modal onRequestClose={onDismiss}>
    <View>
      {children}
      <Button title="Cancel" onPress={onDismiss} />
      <Button title="Done" onPress={onConfirm} />
    </View>
  </Modal>
);

export default DatePickerDialog;
