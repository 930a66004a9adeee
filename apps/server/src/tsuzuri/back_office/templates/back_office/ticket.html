{% extends "sqladmin/edit.html" %}

{% block edit_form %}
<h2>{{ obj.subject }}</h2>
<p class="text-secondary">{{ obj.user.email }} · {{ obj.user.plan }} · {{ obj.user.language }}</p>
{% for message in obj.messages %}
<article class="border-top py-3">
  <div class="text-secondary mb-1">
    <strong>{{ "Staff" if message.is_from_staff else "User" }}</strong>
    {{ message.created_at | tokyo_time }}
  </div>
  <div class="text-break" style="white-space: pre-wrap">{{ message.body }}</div>
</article>
{% endfor %}
{{ super() }}
{% endblock %}

{% block submit_buttons_bottom %}
<button type="submit" name="save" value="Save" class="btn btn-primary">Send reply</button>
{% endblock %}
