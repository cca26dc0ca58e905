from datetime import UTC, datetime
from uuid import uuid4

from factory import LazyFunction
from factory.alchemy import SQLAlchemyModelFactory

from tests.support.database import session

RANDOM_ID = LazyFunction(uuid4)
CURRENT_TIME = LazyFunction(lambda: datetime.now(UTC))


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"
