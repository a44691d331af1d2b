import IconButton from './IconButton';
import TextBox from './forms/TextBox';

const SearchField = ({ value, onChangeText, placeholder, ...inputProps }) => (
  <TextBox
    role="searchbox"
    label={placeholder}
    icon="magnify"
    placeholder={placeholder}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    trailing={
      value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...inputProps}
  />
);

export default SearchField;
