def update_profile(user, **fields):
    return user.patch("/me", json=fields).raise_for_status().json()
