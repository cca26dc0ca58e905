import json
from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import ColumnElement, select

from layon.accounts.models import User
from layon.core.clock import format_timestamp
from layon.core.database import Base, db
from layon.core.schemas import convert_to_camel_case
from layon.core.sockets import socketio
from layon.media.models import Media
from layon.media.storage import get_media_path
from layon.personal_data.exported_rows import get_export_conditions

ROWS_PER_FETCH = 200

Record = dict[str, object]


def write_export_archive(user: User, output_file: IO[bytes]) -> None:
    """Write a ZIP with user's photos and one JSON or GeoJSON file per table."""
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        for model, condition in get_export_conditions(user.id).items():
            write_table(archive, model, load_records(model, condition))
        write_photos(archive, user)


def load_records(model: type[Base], condition: ColumnElement[bool]) -> Iterator[Record]:
    table = model.__table__
    statement = select(table).where(condition).order_by(*table.primary_key)
    for row in db.session.execute(statement.execution_options(yield_per=ROWS_PER_FETCH)).mappings():
        yield {convert_to_camel_case(column_name): value for column_name, value in row.items()}


def write_table(archive: ZipFile, model: type[Base], records: Iterable[Record]) -> None:
    columns = model.__table__.columns
    if "geometry" in columns or "lat" in columns:
        with archive.open(f"{model.__tablename__}.geojson", "w") as file:
            file.write(b'{"type": "FeatureCollection", "features": ')
            write_json_array(file, map(convert_to_feature, records))
            file.write(b"}")
    else:
        with archive.open(f"{model.__tablename__}.json", "w") as file:
            write_json_array(file, records)


def convert_to_feature(record: Record) -> Record:
    geometry = record.get("geometry")
    if record.get("lat") is not None:
        geometry = {"type": "Point", "coordinates": [record["lon"], record["lat"]]}
    properties = {name: value for name, value in record.items() if name not in ("geometry", "lat", "lon")}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def write_json_array(file: IO[bytes], records: Iterable[Record]) -> None:
    """Write one record per line, without holding the array in memory."""
    file.write(b"[")
    for index, record in enumerate(records):
        file.write(b",\n" if index > 0 else b"\n")
        file.write(json.dumps(record, ensure_ascii=False, default=format_value).encode())
    file.write(b"\n]")


def format_value(value: object) -> str:
    return format_timestamp(value) if isinstance(value, datetime) else str(value)


def write_photos(archive: ZipFile, user: User) -> None:
    for media_key in db.session.scalars(select(Media.id).where(Media.owner_id == user.id)):
        path = get_media_path(media_key)
        # A concurrent request may have deleted the photo.
        if path.exists():
            archive.write(path, f"photos/{path.name}", ZIP_STORED)
        # File access does not yield to the worker's other greenlets, which serve live hunts.
        socketio.sleep(0)
