"""The API by which an external system, such as a CRM, keeps contacts in sync."""
