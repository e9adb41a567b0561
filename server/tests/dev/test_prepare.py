import pytest

from dev import prepare


def test_unreachable_postgresql_is_reported_in_one_line(settings, monkeypatch, tmp_path):
    # No server has a socket in this directory.
    settings.database_url = f"postgresql:///limni?host={tmp_path}"
    monkeypatch.setattr(prepare, "load_settings", lambda: settings)
    monkeypatch.setattr("sys.argv", ["prepare"])

    with pytest.raises(SystemExit, match="Start PostgreSQL, or set DATABASE_URL") as error:
        prepare.main()

    assert "\n" not in str(error.value)
