from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker

factory_session = scoped_session(sessionmaker(expire_on_commit=False))


class BaseFactory(SQLAlchemyModelFactory):
    """Commits each record in the session of the `session` fixture."""

    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"
