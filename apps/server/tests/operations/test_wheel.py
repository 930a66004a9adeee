"""Builds the wheel with the project's build backend."""

from contextlib import chdir
from pathlib import Path
from zipfile import ZipFile

import pytest
from poetry.core.masonry.api import build_wheel

PROJECT_DIRECTORY = Path(__file__).parents[2]
SOURCE_DIRECTORY = PROJECT_DIRECTORY / "src"


@pytest.fixture(scope="module")
def wheel(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    with chdir(PROJECT_DIRECTORY):
        file_name = build_wheel(str(output_directory))
    with ZipFile(output_directory / file_name) as wheel_file:
        yield wheel_file


def list_installed_paths(wheel):
    return {path for path in wheel.namelist() if ".dist-info/" not in path}


def test_wheel_holds_every_source_and_data_file(wheel):
    source_paths = {
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in SOURCE_DIRECTORY.rglob("*")
        if path.is_file() and path.suffix != ".pyc" and not path.name.startswith(".")
    }

    assert source_paths - list_installed_paths(wheel) == set()


@pytest.mark.parametrize(
    "path",
    [
        "tsuzuri/back_office/templates/back_office/ticket.html",
        "tsuzuri/budgets/national_spending.csv",
        "tsuzuri/migrations/versions/0001_initial_schema.py",
    ],
)
def test_wheel_holds_files_that_no_module_imports(wheel, path):
    assert path in list_installed_paths(wheel)


def test_wheel_holds_neither_dev_nor_tests(wheel):
    assert {path.partition("/")[0] for path in list_installed_paths(wheel)} == {"tsuzuri"}


def test_wheel_installs_the_tsuzuri_command(wheel):
    [path] = [path for path in wheel.namelist() if path.endswith("/entry_points.txt")]

    assert wheel.read(path).decode().split() == ["[console_scripts]", "tsuzuri=tsuzuri.cli:app"]
