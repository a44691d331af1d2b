import { StyleSheet, View } from 'react-native';
import Svg, { G, Image, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { formatImageryCredit } from './imageryCredit';
import { createShapeStyle, getShapeColor } from './shapeStyles';
import SnapshotAnnotations from './SnapshotAnnotations';
import {
  buildPathData,
  getImageFrame,
  getScaleBar,
  SNAPSHOT_SIZE,
} from './snapshotLayout';

const { width: WIDTH, height: HEIGHT } = SNAPSHOT_SIZE;
const SCALE_BAR_MAX_WIDTH = 90;

const buildGridData = cellSize =>
  Array.from({ length: Math.floor(WIDTH / cellSize) }, (_, index) => {
    const offset = (index + 1) * cellSize;
    return `M${offset} 0V${HEIGHT}M0 ${offset}H${WIDTH}`;
  }).join('');

const SnapshotShape = ({ shape, viewport }) => {
  const style = createShapeStyle(getShapeColor(shape));
  const pathData = buildPathData(viewport, shape.geometry);
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Path
        d={pathData}
        fill={shape.geometry.type === 'Polygon' ? style.fillColor : 'none'}
        fillRule="evenodd"
        stroke={style.casingColor}
        strokeWidth={style.casingWidth}
      />
      <Path
        d={pathData}
        fill="none"
        stroke={style.strokeColor}
        strokeWidth={style.strokeWidth}
      />
    </G>
  );
};

/** Draws a `snapshot` from useProposalSnapshot: shapes on the aerial image, or on a grid without one. */
const ProposalSnapshot = ({ snapshot }) => {
  const {
    hasContent,
    viewport,
    shapes,
    image,
    imageryMetadata,
    svgRef,
    onImageLoad,
  } = snapshot;
  if (!hasContent) {
    return null;
  }
  const scaleBar = getScaleBar(viewport, SCALE_BAR_MAX_WIDTH);

  return (
    <View
      accessible
      role="img"
      aria-label={image ? 'Aerial view of the property' : 'Site plan'}
      style={styles.frame}
    >
      <Svg
        ref={svgRef}
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={WIDTH} height={HEIGHT} fill={colors.page} />
        <Path
          d={buildGridData(scaleBar.width / 2)}
          fill="none"
          stroke={colors.disabled}
        />
        {image && (
          <Image
            key={image.uri}
            href={image.uri}
            preserveAspectRatio="none"
            onLoad={onImageLoad}
            {...getImageFrame(viewport, image.bounds)}
          />
        )}
        {shapes.map(shape => (
          <SnapshotShape key={shape.id} shape={shape} viewport={viewport} />
        ))}
        <SnapshotAnnotations
          width={WIDTH}
          scaleBar={scaleBar}
          credit={image && formatImageryCredit(imageryMetadata)}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});

export default ProposalSnapshot;
