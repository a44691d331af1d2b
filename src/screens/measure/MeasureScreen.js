import { useLayoutEffect, useMemo } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import { getPropertyPosition } from '../../components/imagery/propertyPosition';
import { useMeasurements, useRecord, useRecords } from '../../store';
import EditorProvider from './EditorProvider';
import useMeasureLayout from './hooks/useMeasureLayout';
import { getSiteCamera } from './map/cameras';
import MeasureSkeleton from './MeasureSkeleton';
import MeasureWorkspace from './MeasureWorkspace';

/** The search for an unlocated property starts near another of the company's properties. */
const useNearbyPosition = () => {
  const properties = useRecords('properties');
  return useMemo(
    () => getPropertyPosition(properties.find(getPropertyPosition)),
    [properties],
  );
};

const MeasureScreen = ({ navigation, route }) => {
  const { propertyId, proposalId } = route.params;
  const property = useRecord('properties', propertyId);
  const { measurements, isLoading } = useMeasurements(propertyId);
  const nearbyPosition = useNearbyPosition();
  const { mapSize } = useMeasureLayout();

  // A swipe from the edge pans the map.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  if (!property) {
    return (
      <Screen title="Measure">
        <EmptyState
          icon="map-marker-off-outline"
          title="Property not found"
          message="It may have been removed by a teammate."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (isLoading) {
    return <MeasureSkeleton onBack={() => navigation.goBack()} />;
  }

  const site = {
    shapes: measurements,
    boundary: property.boundary,
    position: getPropertyPosition(property),
    nearbyPosition,
  };
  const estimateAction = proposalId
    ? { label: 'Back to estimate', onPress: () => navigation.goBack() }
    : {
        label: 'Build estimate',
        onPress: () => navigation.replace('EstimateBuilder', { propertyId }),
      };

  return (
    <EditorProvider
      key={propertyId}
      property={property}
      shapes={measurements}
      initialViewport={{ ...getSiteCamera(site, mapSize), ...mapSize }}
    >
      <MeasureWorkspace property={property} estimateAction={estimateAction} />
    </EditorProvider>
  );
};

export default MeasureScreen;
