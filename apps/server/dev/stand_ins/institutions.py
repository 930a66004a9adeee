from tsuzuri.institutions.institution import Institution, InstitutionKind

FICTIONAL_INSTITUTIONS = (Institution("komorebi-bank", "こもれび銀行", InstitutionKind.BANK),)
