import os
import tempfile
from pathlib import Path

from alder.core.database import Database


def back_up_sqlite_database(database: Database, output_path: Path) -> None:
    """Write a consistent copy that only its owner can read, without blocking any writer.

    `output_path` appears once the copy is complete and on disk.
    """
    descriptor, partial_name = tempfile.mkstemp(dir=output_path.parent, suffix=".partial")
    partial_path = Path(partial_name)
    try:
        with database.engine.connect() as connection:
            connection.exec_driver_sql("VACUUM INTO ?", (partial_name,))
        os.fsync(descriptor)
        partial_path.rename(output_path)
    finally:
        os.close(descriptor)
        partial_path.unlink(missing_ok=True)
