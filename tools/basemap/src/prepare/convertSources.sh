#!/usr/bin/env bash
# Converts the open data files of sources/ to GeoJSON and GeoTIFF files in inputs/.
# inputs/raw/ holds the layers that deriveLayers.ts processes further.
set -euo pipefail

# West, south, east, north. The outer extent covers every tile of the lowest zoom.
OUTER_EXTENT=(-22.5 21.5 22.5 67)
INNER_EXTENT=(-6 41 11 52)
RELIEF_CELL_DEGREES=0.004166666666666667
NATURAL_EARTH=sources/cartopy/natural_earth/cultural
export OGR_GEOJSON_MAX_OBJ_SIZE=0

temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT
mkdir -p inputs/raw

# Usage: write_layer LAYER_NAME OGR2OGR_ARGUMENT...
write_layer() {
  ogr2ogr -f GeoJSON -lco COORDINATE_PRECISION=5 -explodecollections /vsistdout/ "${@:2}" \
    >"inputs/$1.geojson"
}

write_vector_layers() {
  local outer_clip=(-spat "${OUTER_EXTENT[@]}" -clipsrc spat_extent)

  write_layer land sources/cartopy/gshhs/h/GSHHS_h_L1.shp "${outer_clip[@]}" -select id
  write_layer borders "$NATURAL_EARTH/ne_10m_admin_0_boundary_lines_land.shp" \
    "${outer_clip[@]}" -select featurecla
  write_layer roads "$NATURAL_EARTH/ne_10m_roads.shp" "${outer_clip[@]}" \
    -where "type = 'Major Highway'" -select type
  # The outline is extended seawards, because its coast is coarser than that of the land layer.
  write_layer country "$NATURAL_EARTH/ne_10m_admin_0_countries.shp" -dialect SQLite -sql "
    SELECT ST_Difference(ST_Buffer(geometry, 0.2), (
      SELECT ST_Union(geometry) FROM ne_10m_admin_0_countries
      WHERE CONTINENT = 'Europe' AND ADM0_A3 <> 'FRA'))
    FROM ne_10m_admin_0_countries WHERE ADM0_A3 = 'FRA'" -clipdst "${INNER_EXTENT[@]}"

  write_layer raw/drainage sources/efas/lines.shp -spat "${INNER_EXTENT[@]}" -where 'upArea >= 75'
  gmt coast -R"$(IFS=/ && echo "${INNER_EXTENT[*]}")+r" -Df -Ir -M --GMT_HISTORY=false \
    >"$temporary_directory/rivers.txt"
  { echo '# @VGMT1.0 @GLINESTRING' && cat "$temporary_directory/rivers.txt"; } \
    >"$temporary_directory/rivers.gmt"
  write_layer raw/main-rivers "$temporary_directory/rivers.gmt"
}

# Marble stores SRTM as tiles of 22.5 degrees with non-linear grey levels.
write_coarse_elevation() {
  local row column
  for row in 1 2 3; do
    for column in 7 8; do
      gdal_translate -q -a_srs EPSG:4326 -a_ullr \
        "$((column * 225 - 1800))e-1" "$((900 - row * 225))e-1" \
        "$((column * 225 - 1575))e-1" "$((675 - row * 225))e-1" \
        "$(printf 'sources/srtm/%06d/%06d_%06d.jpg' "$row" "$row" "$column")" \
        "$temporary_directory/grey-$row-$column.tif"
    done
  done
  gdalbuildvrt -q "$temporary_directory/grey.vrt" "$temporary_directory"/grey-*.tif
  # Each grey level maps to the median GLOBE elevation of its cells, in metres.
  gdal_calc.py --quiet -A "$temporary_directory/grey.vrt" --type Int16 --outfile "$1" --calc \
    'interp(A, [97, 100, 110, 120, 130, 140, 150, 160, 170, 180, 190, 200, 210],
               [0, 11, 47, 103, 186, 325, 495, 680, 871, 1173, 1743, 2405, 3159])'
}

# GLOBE tile G covers 0 to 90 degrees east and 0 to 50 degrees north. It replaces the coarse
# elevation there, with a gradual transition along its edges.
write_relief() {
  write_coarse_elevation "$temporary_directory/coarse.tif"
  unzip -q sources/g10g.npz arr_0.npy -d "$temporary_directory"
  cp src/prepare/globe.vrt "$temporary_directory"
  gdalwarp -q -r cubicspline -te "${OUTER_EXTENT[@]}" \
    -tr "$RELIEF_CELL_DEGREES" "$RELIEF_CELL_DEGREES" \
    "$temporary_directory/coarse.tif" "$temporary_directory/relief.tif"
  gdalwarp -q -r cubicspline -cblend 36 -cutline \
    '{"type":"Polygon","coordinates":[[[0.15,49.85],[30,49.85],[30,10],[0.15,10],[0.15,49.85]]]}' \
    "$temporary_directory/globe.vrt" "$temporary_directory/relief.tif"
  gdal_translate -q -of COG -co COMPRESS=DEFLATE -co RESAMPLING=AVERAGE \
    "$temporary_directory/relief.tif" inputs/relief.tif
}

write_vector_layers
write_relief
