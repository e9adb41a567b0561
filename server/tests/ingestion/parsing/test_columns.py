import pytest

from limni.ingestion.errors import MissingGaugeError, MissingUnitError, ReadingsFileError
from limni.ingestion.units import SourceUnit
from limni.readings.models import GaugeMeasures
from tests.ingestion.support import FEED_HEADER, build_gauge, list_values, parse_lines


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Hauteur d’eau (cm)", ("LEVEL", 0.5)),
        ("Cote (m NGF)", ("LEVEL", 50)),
        ("waterLevel_mm", ("LEVEL", 0.05)),
        ("Hauteur à 200 m du pont (cm)", ("LEVEL", 0.5)),
        ("Mesure (cm)", ("LEVEL", 0.5)),
        ("H [m]", ("LEVEL", 50)),
        ("Niveau à Argentat en mètres", ("LEVEL", 50)),
        ("Débit 15 min (m³/s)", ("FLOW", 50)),
        ("DÉBIT (L/S)", ("FLOW", 0.05)),
        ("Q m3.s-1", ("FLOW", 50)),
        ("Valeur (en m³/s)", ("FLOW", 50)),
        ("Valeur (en mm)", ("LEVEL", 0.05)),
    ],
)
def test_reads_measure_and_unit_from_title(title, expected):
    [reading] = parse_lines(f"Date;{title}", "2026-06-01;50").readings

    assert (reading.measure, reading.value) == expected


def test_reads_units_from_row_below_header():
    assert list_values(parse_lines("Date;Level;Flow", ";cm;(L/s)", "2026-06-01;5;5")) == [
        0.05,
        0.005,
    ]


def test_reads_unit_typed_beside_number():
    assert list_values(parse_lines("Date;Level", "2026-06-01;36 cm")) == [0.36]


def test_missing_unit_raises_distinct_error():
    with pytest.raises(MissingUnitError, match='"LEVEL"'):
        parse_lines("Date;LEVEL", "2026-06-01;36")


def test_units_option_applies_per_measure():
    units = [SourceUnit.LITRES_PER_SECOND, SourceUnit.CENTIMETRES]

    assert list_values(parse_lines("Date;Level;Flow", "2026-06-01;5;5", units=units)) == [
        0.05,
        0.005,
    ]


def test_unit_in_file_takes_precedence_over_option():
    result = parse_lines("Date;Level (m)", "2026-06-01;5", units=[SourceUnit.CENTIMETRES])

    assert list_values(result) == [5]


@pytest.mark.parametrize("title", ["Level (ft)", "Débit (m3/h)", "Flow (l/min)", "Niveau (%)"])
def test_refuses_unsupported_unit_despite_option(title):
    units = [SourceUnit.METRES, SourceUnit.CUBIC_METRES_PER_SECOND]

    with pytest.raises(ReadingsFileError, match="not supported"):
        parse_lines(f"Date;{title}", "2026-06-01;5", units=units)


def test_refuses_unit_of_other_measure():
    with pytest.raises(ReadingsFileError, match="m is not a unit of flow"):
        parse_lines("Date;Débit (m)", "2026-06-01;5")


def test_refuses_two_candidate_level_columns():
    with pytest.raises(ReadingsFileError, match="could both hold the level"):
        parse_lines("Date;Cote amont (m);Cote aval (m)", "2026-06-01;647;590")


def test_ignores_qualified_column_beside_exact_match():
    result = parse_lines("Date;Débit réservé (m³/s);Hauteur (m)", "2026-06-01;10;0,4")

    assert list_values(result) == [0.4]
    assert 'Columns not read: "Débit réservé (m³/s)".' in result.notes


def test_ignores_reserved_flow_beside_partial_match():
    result = parse_lines("Date;Débit réservé (m³/s);Hauteur à Argentat (m)", "2026-06-01;10;0,4")

    assert list_values(result) == [0.4]


@pytest.mark.parametrize(
    "title", ["Débit prévu (m³/s)", "Hauteur de pluie (mm)", "Cote d’alerte (m)", "Min flow (L/s)"]
)
def test_refuses_only_value_column_if_it_is_not_an_observation(title):
    with pytest.raises(ReadingsFileError, match="does not look like the observed level or flow"):
        parse_lines(f"Date;{title}", "2026-06-01;10")


def test_location_column_keeps_other_stations_out_of_the_gauge():
    result = parse_lines("Ouvrage;Date;Débit (m³/s)", "S1;2026-06-01;300", "S2;2026-06-01;10")

    assert list_values(result) == [300]


def test_station_column_takes_precedence_over_location_column():
    result = parse_lines("Lieu;Station;Date;Débit (m³/s)", "Argentat;S1;2026-06-01;300")

    assert list_values(result) == [300]


def test_ignores_title_row_that_resembles_header():
    result = parse_lines("Date d'export;Niveau du lac", "Date;Level (cm)", "2026-06-01;36")

    assert list_values(result) == [0.36]


def test_refuses_second_table_with_other_header():
    with pytest.raises(ReadingsFileError, match="Line 3 starts a second table"):
        parse_lines("Date;Level (m)", "2026-06-01;1", "Date;Flow (L/s)", "2026-06-02;900")


def test_continues_after_repeated_header():
    result = parse_lines("Date;Level (m)", "2026-06-01;1", "Date;Level (m)", "2026-06-02;2")

    assert list_values(result) == [1, 2]


def test_file_without_station_column_requires_one_gauge():
    with pytest.raises(MissingGaugeError):
        parse_lines("Date;Level (m)", "2026-06-01;1", gauges=[build_gauge("A"), build_gauge("B")])


def test_matches_rows_to_gauges_by_station_code():
    rows = ["b,2026-06-01,LEVEL,1,m", "A,2026-06-01,FLOW,2,m3s"]

    result = parse_lines(FEED_HEADER, *rows, gauges=[build_gauge("A"), build_gauge("B")])

    assert [reading.gauge_id for reading in result.readings] == ["gauge-B", "gauge-A"]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("OTHER,2026-06-02,LEVEL,2,m", 'Station "OTHER" matches none'),
        (",2026-06-02,LEVEL,2,m", 'Station "" matches none'),
        ("S1,2026-06-02,FLOW,2,m3s", "does not measure flow"),
        ("S1,2026-06-02,RAIN,2,mm", "neither level nor flow"),
        ("S1,2026-06-02,LEVEL,2,m3s", "not a unit of level"),
        ("S1,2026-06-02,LEVEL,2,ft", "not supported"),
        ("S1,2026-06-02,LEVEL,2 cm,m", "both m and cm"),
        ("S1,2026-06-02,LEVEL,2", "No unit"),
        ("S1,2026-06-02,LEVEL,,m", "No value"),
        ("S1,2026-06-02,LEVEL,-9999,mm", "missing value"),
    ],
)
def test_invalid_row_is_skipped_with_line_and_reason(row, expected_reason):
    gauges = [build_gauge(measures=GaugeMeasures.LEVEL)]

    result = parse_lines(FEED_HEADER, "S1,2026-06-01,LEVEL,1,m", "", row, gauges=gauges)

    [skipped_row] = result.skipped_rows
    assert skipped_row.line_number == 4
    assert expected_reason in skipped_row.reason


@pytest.mark.parametrize(
    "lines", [("Jour;H (m)", "01/06/2026;1"), ("Jour;Date;H (m)", "lundi;01/06/2026;1")]
)
def test_day_column_holds_date_only_without_date_column(lines):
    assert list_values(parse_lines(*lines)) == [1]
