import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { amenities, propertyTypes } from './vocabulary';

export interface GlyphIcon {
  glyph: keyof typeof MaterialCommunityIcons.glyphMap;
}

export const propertyTypeIcons: Record<(typeof propertyTypes)[number], GlyphIcon> = {
  rest_house: { glyph: 'home-variant' },
  farm: { glyph: 'palm-tree' },
  wedding_hall: { glyph: 'chandelier' },
  camp: { glyph: 'tent' },
  yacht: { glyph: 'sail-boat' },
  resort: { glyph: 'island' },
  manor: { glyph: 'castle' },
  hotel_apartment: { glyph: 'office-building' },
  caravan: { glyph: 'caravan' },
};

export const amenityIcons: Record<(typeof amenities)[number], GlyphIcon> = {
  private_pool: { glyph: 'pool' },
  children_pool: { glyph: 'duck' },
  indoor_pool: { glyph: 'home-flood' },
  not_overlooked: { glyph: 'eye-off' },
  majlis: { glyph: 'sofa' },
  separate_majlis: { glyph: 'human-male-female' },
  barbecue: { glyph: 'grill' },
  play_area: { glyph: 'slide' },
  football_pitch: { glyph: 'soccer' },
  garden: { glyph: 'flower' },
  sea_view: { glyph: 'waves' },
  mountain_view: { glyph: 'image-filter-hdr' },
  beach_access: { glyph: 'beach' },
  step_free_access: { glyph: 'wheelchair-accessibility' },
  wifi: { glyph: 'wifi' },
  kitchen: { glyph: 'stove' },
  air_conditioning: { glyph: 'snowflake' },
  parking: { glyph: 'parking' },
  prayer_room: { glyph: 'mosque' },
  games_room: { glyph: 'billiards-rack' },
  fire_pit: { glyph: 'campfire' },
  sound_system: { glyph: 'speaker' },
  catering: { glyph: 'room-service' },
  bridal_suite: { glyph: 'ring' },
};
