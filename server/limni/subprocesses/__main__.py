"""Calls the function pickled on standard input, and pickles its result to standard output."""

import gc
import pickle
import sys
import traceback

# With the default threshold, a large readings file spends a quarter of its time in the collector.
GC_THRESHOLD = 100_000


def main() -> None:
    gc.set_threshold(GC_THRESHOLD)
    function = pickle.load(sys.stdin.buffer)
    try:
        result = function()
    except Exception as error:
        # pickle drops the traceback and keeps the notes.
        error.add_note(traceback.format_exc())
        result = error
    sys.stdout.buffer.write(pickle.dumps(result))


if __name__ == "__main__":
    main()
