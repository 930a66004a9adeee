from sqlalchemy import update

from tsuzuri.users.models import User


def set_profile(user, **columns):
    with user.context.session_factory.begin() as session:
        session.execute(update(User).filter_by(id=user.id).values(columns))
