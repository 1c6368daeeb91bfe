import pytest


@pytest.fixture(autouse=True)
def photo_directory(tmp_path, override_settings):
    override_settings(PHOTO_DIRECTORY=tmp_path)
    return tmp_path
