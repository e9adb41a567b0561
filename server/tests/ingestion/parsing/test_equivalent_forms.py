"""Property: however a table is saved, the parser returns the readings that it was written from."""

import csv
import io
from datetime import datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.ingestion.support import build_xlsx, parse_content

PARIS = ZoneInfo("Europe/Paris")
# The last two series cross the daylight saving transitions.
START_TIMES = ["2026-01-05T21:00Z", "2026-07-20T10:00Z", "2026-03-28T23:00Z", "2026-10-24T23:00Z"]
TITLES = {"LEVEL": ["Level", "Hauteur d’eau", "Niveau"], "FLOW": ["Flow", "Débit", "Discharge"]}
UNIT_FACTORS = {"LEVEL": {"m": 1, "cm": 100, "mm": 1000}, "FLOW": {"m³/s": 1, "L/s": 1000}}


def draw_choice(draw, *options):
    return draw(st.sampled_from(options))


@st.composite
def generate_readings(draw):
    measure = draw_choice(draw, *TITLES)
    start = datetime.fromisoformat(draw_choice(draw, *START_TIMES))
    thousandths = draw(st.lists(st.integers(-5_000, 2_000_000), min_size=8, max_size=12))
    return [
        (measure, start + timedelta(minutes=30 * index), Decimal(value) / 1000)
        for index, value in enumerate(thousandths)
    ]


@st.composite
def generate_timestamp_columns(draw, times):
    local_times = [time.astimezone(PARIS).replace(tzinfo=None) for time in times]
    date_format = draw_choice(draw, "%Y-%m-%d", "%Y/%m/%d", "%d/%m/%Y", "%d.%m.%Y")
    return draw_choice(
        draw,
        [["time"], *([time.astimezone(PARIS).isoformat()] for time in times)],
        [["Date (TU)"], *([f"{time:{date_format} %H:%M:%S}"] for time in times)],
        [["Date et heure"], *([f"{time:{date_format} %H:%M}"] for time in local_times)],
        [["Date", "Heure"], *([f"{time:{date_format}}", f"{time:%Hh%M}"] for time in local_times)],
        [["Timestamp"], *([time] for time in local_times)],
        [["Date", "Time"], *([time.date(), time.time()] for time in local_times)],
    )


@st.composite
def generate_value_columns(draw, measure, values):
    unit, factor = draw_choice(draw, *UNIT_FACTORS[measure].items())
    title = draw_choice(draw, *TITLES[measure], "Valeur")
    numbers = [(value * factor).normalize() for value in values]
    return draw_choice(
        draw,
        [[f"{title} ({unit})"], *([number] for number in numbers)],
        [
            ["station", "measure", "value", "unit"],
            *(["S1", measure, number, unit] for number in numbers),
        ],
    )


@st.composite
def generate_table(draw, readings):
    measures, times, values = zip(*readings, strict=True)
    left_columns = draw(generate_timestamp_columns(times))
    right_columns = draw(generate_value_columns(measures[0], values))
    table = [left + right for left, right in zip(left_columns, right_columns, strict=True)]
    column_order = draw(st.permutations(range(len(table[0]))))
    header, *rows = [[row[index] for index in column_order] for row in table]
    if draw(st.booleans()):
        rows.reverse()
    rows.insert(draw(st.integers(0, len(rows))), [])
    change_case = draw_choice(draw, str, str.upper, str.lower)
    preamble = draw_choice(draw, [], [["Relevés de la Dordogne à Argentat"], []])
    return [*preamble, [change_case(title) for title in header], *rows]


@st.composite
def generate_csv(draw, table):
    decimal_mark = draw_choice(draw, ".", ",")
    stream = io.StringIO()
    csv.writer(
        stream,
        delimiter=draw_choice(draw, ",", ";", "\t"),
        lineterminator=draw_choice(draw, "\n", "\r\n", "\r"),
        quoting=draw_choice(draw, csv.QUOTE_MINIMAL, csv.QUOTE_ALL),
    ).writerows(
        [f"{cell:f}".replace(".", decimal_mark) if type(cell) is Decimal else cell for cell in row]
        for row in table
    )
    return stream.getvalue().encode(draw_choice(draw, "utf-8", "utf-8-sig", "cp1252", "utf-16"))


@seed(1)
@settings(
    max_examples=300, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
@given(generate_readings(), st.data())
def test_every_form_of_a_table_gives_the_same_readings(readings, data):
    # 0.5 shows the decimal mark; a column of only 1,234-like values is refused as ambiguous.
    readings[0] = (*readings[0][:2], Decimal("0.5"))
    table = data.draw(generate_table(readings))
    expected = [(measure, time, float(value)) for measure, time, value in readings]

    for content in (data.draw(generate_csv(table)), build_xlsx(Data=table)):
        parsed = parse_content(content).readings
        assert sorted((row.measure, row.observed_at, row.value) for row in parsed) == expected
