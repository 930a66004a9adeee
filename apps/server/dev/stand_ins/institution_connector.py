class StandInInstitutionConnector:
    pass
