"""Size limits of a readings file, whether uploaded or served by a feed."""

MEGABYTE = 1024 * 1024

MAX_FILE_BYTES = 20 * MEGABYTE
MAX_ROW_COUNT = 500_000
# Blank lines included: Excel can pad a CSV file to its 1,048,576 rows.
MAX_LINE_COUNT = 1_100_000
MAX_PREAMBLE_ROW_COUNT = 100
MAX_COLUMN_COUNT = 1_000
MAX_WORKBOOK_UNCOMPRESSED_BYTES = 200 * MEGABYTE
MAX_WORKBOOK_CELL_COUNT = 10_000_000

# Reports count every skipped or corrected value, and list this many.
MAX_LISTED_ROW_COUNT = 200
