"""A package imports only from the layers below its own."""

import ast
from pathlib import Path

import alder

LAYERS = [
    {"cli"},
    {"cli_cardholders", "cli_jobs", "cli_processes"},
    {"worker"},
    {"main"},
    {"startup"},
    {"app"},
    {"scheduler"},
    {"api", "handlers"},
    {"context"},
    {"authorization"},
    {"alerts", "insights", "recurring", "limits", "wallet"},
    {"transactions", "controls", "travel"},
    {"cards", "devices", "audit"},
    {"auth"},
    {"users", "merchants"},
    {"rules"},
    {"adapters", "jobs", "migrations"},
    {"core"},
]
DEPTH_BY_PACKAGE = {package: depth for depth, layer in enumerate(LAYERS) for package in layer}
ROOT = Path(alder.__file__).parent


def list_imports():
    """Yield the file and the imported module of every import in the server's source."""
    for path in ROOT.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text())):
            if isinstance(node, ast.Import):
                yield from ((path.relative_to(ROOT), alias.name) for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                modules = [f"{node.module}.{alias.name}" for alias in node.names]
                yield from ((path.relative_to(ROOT), module) for module in modules)


def is_allowed(path, module):
    importer, imported = path.with_suffix("").parts[0], module.split(".")[1]
    return imported == importer or DEPTH_BY_PACKAGE[imported] > DEPTH_BY_PACKAGE[importer]


def test_imports_point_down():
    violations = [
        f"{path} imports {module}"
        for path, module in list_imports()
        if module.startswith("alder.") and not is_allowed(path, module)
    ]

    assert violations == []


def test_source_imports_no_development_code():
    top_level_modules = {module.split(".")[0] for _, module in list_imports()}

    assert top_level_modules.isdisjoint({"dev", "tests", "benchmarks"})
