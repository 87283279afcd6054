// The least that Valhalla starts with. Its own generator of settings needs Python.

const TILE_CACHE_BYTES = 16 * 1024 * 1024;
const RESERVED_LABELS = 10_000;

// Further than this from a road is off the map. Valhalla's default would snap 35 km and give a false time.
const SNAP_METRES = 500;

const upTo = (max_distance) => ({
  max_distance,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
});

export const valhallaConfig = (graph) => ({
  logging: { type: '' },
  mjolnir: { tile_dir: graph, use_lru_mem_cache: true, max_cache_size: TILE_CACHE_BYTES },
  loki: {
    actions: ['route'],
    service_defaults: {
      search_cutoff: SNAP_METRES,
      radius: 0,
      minimum_reachability: 50,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: { max_reserved_labels_count_astar: RESERVED_LABELS, max_reserved_labels_count_bidir_astar: RESERVED_LABELS },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    // Metres in a straight line. Longer trips are slow to route and beyond anyone's two hours, so they are estimated.
    auto: upTo(250_000),
    bicycle: upTo(60_000),
    pedestrian: upTo(20_000),
    max_reachability: 100,
    max_radius: 200,
    max_alternates: 0,
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    skadi: { max_shape: 0, min_resample: 10 },
    isochrone: { max_contours: 0, max_time_contour: 0, max_distance: 0, max_locations: 1, max_distance_contour: 0 },
    trace: {
      max_distance: 0,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: 0,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
  },
});
