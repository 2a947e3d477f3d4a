@import './styles/base.css';
@import './styles/controls.css';
@import './styles/panels.css';
@import './styles/phone.css';
