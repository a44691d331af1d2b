import { useNavigation } from '@react-navigation/native';
import { Button, SectionHeading } from '../../../components';
import useDisclosure from '../../../hooks/useDisclosure';
import PropertyCard from './PropertyCard';

const COLLAPSED_PROPERTY_COUNT = 4;

const PropertySection = ({ clientId, properties }) => {
  const navigation = useNavigation();
  const expansion = useDisclosure();
  const visibleProperties = expansion.isOpen
    ? properties
    : properties.slice(0, COLLAPSED_PROPERTY_COUNT);

  return (
    <>
      <SectionHeading title="Properties" />
      {visibleProperties.map(property => (
        <PropertyCard key={property.id} property={property} />
      ))}
      {visibleProperties.length < properties.length && (
        <Button
          label={`Show all ${properties.length} properties`}
          variant="surface"
          size="small"
          onPress={expansion.open}
        />
      )}
      {properties.length === 0 && (
        <Button
          label="Add a property"
          icon="plus"
          variant="surface"
          onPress={() =>
            navigation.navigate('ClientForm', {
              clientId,
              isAddingProperty: true,
            })
          }
        />
      )}
    </>
  );
};

export default PropertySection;
