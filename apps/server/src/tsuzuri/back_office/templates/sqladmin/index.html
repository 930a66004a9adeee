{% extends "sqladmin/layout.html" %}

{% block content %}
{% for view in admin.views %}
<div class="col-md-4">
  <a class="card card-link" href="{{ url_for('admin:list', identity=view.identity) }}">
    <div class="card-body">
      <h2 class="card-title"><i class="{{ view.icon }} me-2"></i>{{ view.name_plural }}</h2>
      <p class="text-secondary mb-0">{{ view.summary }}</p>
    </div>
  </a>
</div>
{% endfor %}
{% endblock %}
