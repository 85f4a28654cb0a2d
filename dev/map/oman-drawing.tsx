import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect, Text } from 'react-native-svg';

import { fonts } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { MUSCAT_CAMERA } from '@/services/map';

import oman from './oman.json';
import { buildCurvedPath, buildStraightPath, projectLine, scaleRing } from './paths';
import { getScreenPoint, type Projection } from './projection';

const mapColors = {
  sea: '#BFDFF2',
  land: '#F5F1E8',
  mountain: '#CDB98F',
  garden: '#D3E8C6',
  wadi: '#A9D3EC',
  border: '#A9A3B8',
  road: '#FFFFFF',
  roadCasing: '#E4DCCB',
  highway: '#FCDF9C',
  highwayCasing: '#EBC26B',
  label: '#3F4856',
};

const CONTOUR_SCALES = [1, 0.78, 0.56, 0.34];
/** Keeps a label clear of a marker on the same town. */
const LABEL_OFFSET = 16;
const MIN_STREET_ZOOM = 10.5;
const STREET_TILE_SIZE = 260;

/** A repeating block of streets and gardens, which stands in for detail at high zoom levels. */
function StreetPattern({ id, projection }: { id: string; projection: Projection }): ReactElement {
  const origin = getScreenPoint(MUSCAT_CAMERA.center, projection);
  return (
    <Pattern
      id={id}
      width={STREET_TILE_SIZE}
      height={STREET_TILE_SIZE}
      patternUnits="userSpaceOnUse"
      patternTransform={`translate(${origin.x} ${origin.y}) rotate(18)`}
    >
      <Path
        d="M62 62Q98 48 122 66T112 112 64 108 62 62ZM176 168Q214 156 232 178T212 214 176 168Z"
        fill={mapColors.garden}
      />
      <Path
        d="M0 40Q70 24 130 40T260 40M40 0Q54 70 40 130T40 260M40 132Q110 144 152 128T260 150M0 150 40 132M150 43Q140 130 158 226L34 214M212 48 208 126M96 138 92 219"
        fill="none"
        stroke={mapColors.road}
        strokeWidth={4}
      />
    </Pattern>
  );
}

function TownLabels({ projection }: { projection: Projection }): ReactElement {
  const { formatWilayat } = useFormat();
  return (
    <G>
      {oman.towns
        .filter((town) => town.minZoom <= projection.zoom)
        .map((town) => (
          <Text
            key={town.wilayat}
            {...getScreenPoint(town, projection)}
            fill={mapColors.label}
            fontFamily={fonts.medium}
            fontSize={12}
            textAnchor="middle"
            dy={LABEL_OFFSET}
          >
            {formatWilayat(town.wilayat)}
          </Text>
        ))}
    </G>
  );
}

export function OmanDrawing({ projection }: { projection: Projection }): ReactElement {
  const streetPatternId = useId();
  const { width, height, zoom } = projection;
  const roadWidth = Math.min(Math.max(zoom - 5, 1) * 0.7, 5);

  function buildLayerPath(lines: string[], isClosed = false): string {
    return lines.map((line) => buildCurvedPath(projectLine(line, projection), isClosed)).join('');
  }

  const landPath = buildLayerPath(oman.land, true);
  const roadPath = buildLayerPath(oman.roads);
  const highwayPath = buildLayerPath(oman.highways);
  const borderPath = oman.borders
    .map((line) => buildStraightPath(projectLine(line, projection)))
    .join('');
  const mountainRings = oman.mountains.map((line) => projectLine(line, projection));

  return (
    <Svg aria-hidden width={width} height={height} style={styles.drawing}>
      <Defs>
        <StreetPattern id={streetPatternId} projection={projection} />
      </Defs>
      <Rect width={width} height={height} fill={mapColors.sea} />
      <Path d={landPath} fill={mapColors.land} />
      {zoom >= MIN_STREET_ZOOM && <Path d={landPath} fill={`url(#${streetPatternId})`} />}
      {CONTOUR_SCALES.map((scale) => (
        <Path
          key={scale}
          d={mountainRings.map((ring) => buildCurvedPath(scaleRing(ring, scale), true)).join('')}
          fill={mapColors.mountain}
          fillOpacity={0.14}
          stroke={mapColors.mountain}
          strokeOpacity={0.4}
        />
      ))}
      <G fill="none" strokeLinecap="round">
        <Path
          d={buildLayerPath(oman.wadis)}
          stroke={mapColors.wadi}
          strokeWidth={roadWidth * 0.7}
        />
        <Path d={borderPath} stroke={mapColors.border} strokeOpacity={0.6} />
        <Path d={roadPath} stroke={mapColors.roadCasing} strokeWidth={roadWidth + 1.5} />
        <Path d={roadPath} stroke={mapColors.road} strokeWidth={roadWidth} />
        <Path
          d={highwayPath}
          stroke={mapColors.highwayCasing}
          strokeWidth={roadWidth * 1.4 + 1.5}
        />
        <Path d={highwayPath} stroke={mapColors.highway} strokeWidth={roadWidth * 1.4} />
      </G>
      <TownLabels projection={projection} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
